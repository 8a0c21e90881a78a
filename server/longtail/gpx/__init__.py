"""Reading GPX files, for editors and for members who follow a route."""
