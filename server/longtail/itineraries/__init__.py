"""Members' itineraries, and the job that generates them."""
