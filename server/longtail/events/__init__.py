"""Markets, parties and festivals, and the days on which alcohol is not sold."""
