invalid_email: Check the email address.
invalid_code: Enter the 6 digits from the email.
invalid_displayName: Enter a name of up to 50 characters.
invalid_homeCountry: Choose a country from the list.
sign_in_code_rejected: That code is wrong or has expired. Check it, or ask for a new one.
mail_unavailable: We couldn’t send the email just now. Please try again.
sign_in_mail_subject: "{code} is your Longtail code"
sign_in_mail_body: |
  Enter this code in Longtail to sign in:

  {code}

  It works once, for {lifetime_minutes} minutes. If you didn’t ask for it, you can ignore this email.
default_display_name: Traveller
