invalid_email: Prüfe die E-Mail-Adresse.
invalid_code: Gib die 6 Ziffern aus der E-Mail ein.
invalid_displayName: Gib einen Namen mit bis zu 50 Zeichen ein.
invalid_homeCountry: Wähle ein Land aus der Liste.
sign_in_code_rejected: Der Code ist falsch oder abgelaufen. Prüfe ihn oder fordere einen neuen an.
mail_unavailable: Wir konnten die E-Mail gerade nicht senden. Versuche es erneut.
sign_in_mail_subject: "{code} ist dein Longtail-Code"
sign_in_mail_body: |
  Gib diesen Code in Longtail ein, um dich anzumelden:

  {code}

  Er gilt einmal und {lifetime_minutes} Minuten lang. Falls du ihn nicht angefordert hast, ignoriere diese E-Mail.
default_display_name: Gast
