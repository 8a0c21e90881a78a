malformed_request: Не удалось прочитать запрос. Обновите приложение и повторите.
unauthorized: Войдите, чтобы продолжить.
forbidden: У вас нет доступа.
not_found: Не удалось это найти.
method_not_allowed: Это действие здесь недоступно.
request_too_large: Слишком большой объём для отправки.
validation_failed: Проверьте введённые данные.
rate_limited: Слишком много попыток. Повторите через несколько минут.
server_error: У нас произошёл сбой. Попробуйте ещё раз.
service_unavailable: Longtail временно недоступен. Повторите чуть позже.
image_unreadable: Не удалось открыть фото. Выберите файл JPEG, PNG или WebP.
image_too_large: Фото слишком большое. Лимит — {max_megabytes} МБ и {max_megapixels} Мп.
