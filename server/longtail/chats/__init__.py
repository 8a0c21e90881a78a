"""Direct and meetup chats."""
