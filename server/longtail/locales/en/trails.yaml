trail_unknown: That trail isn’t in the guide.
ride_too_short: Too short to save
ride_points_missing: This ride has no track, so we couldn’t back it up.
ride_limit_reached: You can back up {max_count} rides. Delete one to make room.
tip_limit_reached: You can share up to {max_count} tips. Delete one to add another.
gpx_too_large: That file is too large. The limit is {max_megabytes} MB.
gpx_too_many_points: That file has too many points. The limit is {max_count}.
gpx_unreadable: That isn’t a GPX file that we can read. Export it again as GPX.
gpx_without_route: That file has no track or route to follow, only single points or nothing at all.
gpx_invalid_position: That file has a position or time that can’t exist.
invalid_points: A ride needs between 2 and 200,000 valid points.
