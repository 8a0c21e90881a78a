# No route enters these circles, on foot or by car.

# The summit is reported to be a military site.
- { id: radar-hill-summit, lat: 7.8806, lng: 98.3162, radius_m: 350 }
