malformed_request: Wir konnten die Anfrage nicht lesen. Aktualisiere die App und versuche es erneut.
unauthorized: Bitte melde dich an, um fortzufahren.
forbidden: Darauf hast du keinen Zugriff.
not_found: Das konnten wir nicht finden.
method_not_allowed: Diese Aktion ist hier nicht möglich.
request_too_large: Das ist zu groß zum Senden.
validation_failed: Bitte prüfe einige Angaben noch einmal.
rate_limited: Zu viele Versuche. Warte ein paar Minuten und versuche es erneut.
server_error: Bei uns ist etwas schiefgelaufen. Versuche es erneut.
service_unavailable: Longtail ist kurz nicht verfügbar. Versuche es gleich noch mal.
image_unreadable: Das Foto lässt sich nicht öffnen. Wähle ein JPEG-, PNG- oder WebP-Bild.
image_too_large: Das Foto ist zu groß. Die Grenze liegt bei {max_megabytes} MB und {max_megapixels} Megapixeln.
