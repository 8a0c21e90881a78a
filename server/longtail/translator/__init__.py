"""Translation by phrase, by LibreTranslate or word by word."""
