"""Reports, and the editors' commands that resolve them."""
