photo_unknown: Das Foto ist nicht bei uns angekommen. Füge es erneut hinzu.
review_target_unknown: Das ist nicht mehr gelistet und kann nicht bewertet werden.
duplicate_review: Du hast diesen Ort schon bewertet
duplicate_trail_review: Du hast diesen Trail schon bewertet
review_limit_reached: Du kannst bis zu {max_count} Bewertungen haben.
invalid_rating: Wähle 1 bis 5 Sterne.
invalid_photoIds: Füge bis zu 6 Fotos hinzu.
invalid_tags: Wähle bis zu 3 Themen.
answer_limit_reached: Diese Frage hat schon {max_count} Antworten.
own_answer_vote: Du kannst nicht für deine eigene Antwort stimmen.
friendship_with_self: Das bist du.
friend_request_refused: Diesem Mitglied kannst du keine Anfrage senden.
friendship_limit_reached: Du kannst bis zu {max_count} Freunde, Anfragen und Blockierungen haben.
not_friends: Du kannst nur deinen Freunden schreiben.
not_in_chat: Du bist nicht in diesem Chat.
meetup_full: Dieser Treff-Chat ist mit {max_count} Mitgliedern voll.
message_empty: Schreib eine Nachricht oder füge ein Foto oder einen Ort hinzu.
shared_place_unknown: Dieser Ort ist nicht mehr gelistet.
own_content_report: Eigene Beiträge kannst du stattdessen bearbeiten oder löschen.
