"""Storage and reference checks that events, day passes, guides, videos, cams and buses share."""
