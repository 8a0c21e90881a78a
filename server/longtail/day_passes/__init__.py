"""Day passes for pools, beach clubs and spas."""
