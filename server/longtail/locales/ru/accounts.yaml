invalid_email: Проверьте адрес почты.
invalid_code: Введите 6 цифр из письма.
invalid_displayName: Введите имя не длиннее 50 символов.
invalid_homeCountry: Выберите страну из списка.
sign_in_code_rejected: Код неверный или устарел. Проверьте его или запросите новый.
mail_unavailable: Не удалось отправить письмо. Попробуйте ещё раз.
sign_in_mail_subject: "{code} — ваш код для Longtail"
sign_in_mail_body: |
  Введите этот код в Longtail, чтобы войти:

  {code}

  Код одноразовый и действует {lifetime_minutes} мин. Если вы его не запрашивали, просто проигнорируйте письмо.
default_display_name: Путешественник
