from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Text, select

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.member_records import count_records, find_record
from longtail.rides.models import MIN_DISTANCE_M, Ride
from longtail.rides.schemas import RideInput
from longtail.trails.service import require_trail

# The limit bounds the list response, which is therefore not paginated.
MAX_RIDE_COUNT = 2000


def list_rides(owner: Profile) -> Sequence[Ride]:
    statement = select(Ride).filter_by(user_id=owner.id).order_by(Ride.started_at.desc(), Ride.id)
    return db.session.scalars(statement).all()


def get_track_json(ride_id: UUID, owner: Profile) -> str:
    """PostgreSQL writes the JSON of a RideTrack, so that a long track blocks no other request."""
    if find_record(Ride, ride_id, owner) is None:
        raise ApiError(404, "not_found")
    points_json = db.session.scalar(select(Ride.points.cast(Text)).where(Ride.id == ride_id))
    if points_json is None:
        raise ApiError(410, "record_deleted")
    return f'{{"points":{points_json}}}'


def create_ride(ride_id: UUID, ride_input: RideInput, owner: Profile) -> Ride:
    if ride_input.points is None:
        raise ApiError(422, "ride_points_missing")
    if count_records(Ride, owner) >= MAX_RIDE_COUNT:
        raise ApiError(422, "ride_limit_reached", max_count=MAX_RIDE_COUNT)
    return Ride(id=ride_id, user_id=owner.id)


def save_ride(ride_id: UUID, ride_input: RideInput, owner: Profile) -> None:
    stored_ride = find_record(Ride, ride_id, owner, for_update=True)
    if ride_input.distance_m < MIN_DISTANCE_M:
        raise ApiError(422, "ride_too_short")
    if ride_input.trail_id:
        require_trail(ride_input.trail_id)

    ride = stored_ride or create_ride(ride_id, ride_input, owner)
    ride.name = ride_input.name
    ride.activity = ride_input.activity
    ride.trail_id = ride_input.trail_id
    ride.started_at = ride_input.started_at
    ride.duration_s = ride_input.duration_s
    ride.distance_m = ride_input.distance_m
    ride.elevation_gain_m = ride_input.elevation_gain_m
    if ride_input.points is not None:
        ride.points = ride_input.points
    db.session.add(ride)
