photo_unknown: Фото до нас не дошло. Добавьте его ещё раз.
review_target_unknown: Этого больше нет в списке, поэтому оставить отзыв нельзя.
duplicate_review: Вы уже оставили отзыв об этом месте
duplicate_trail_review: Вы уже оставили отзыв об этой тропе
review_limit_reached: Лимит отзывов — {max_count}.
invalid_rating: Выберите от 1 до 5 звёзд.
invalid_photoIds: Добавьте не больше 6 фото.
invalid_tags: Выберите не больше 3 тем.
answer_limit_reached: У этого вопроса уже максимум ответов — {max_count}.
own_answer_vote: За свой ответ голосовать нельзя.
friendship_with_self: Это вы.
friend_request_refused: Этому участнику нельзя отправить заявку.
friendship_limit_reached: Общий лимит друзей, заявок и блокировок — {max_count}.
not_friends: Писать можно только друзьям.
not_in_chat: Вас нет в этом чате.
meetup_full: Чат встречи заполнен. Лимит участников — {max_count}.
message_empty: Напишите сообщение либо добавьте фото или место.
shared_place_unknown: Этого места больше нет в списке.
own_content_report: Свои публикации можно изменить или удалить.
