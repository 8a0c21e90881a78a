favourite_target_unknown: Этого больше нет в списке, поэтому сохранить не удалось.
favourite_limit_reached: Лимит избранного — {max_count}. Уберите что-нибудь, чтобы сохранить новое.
