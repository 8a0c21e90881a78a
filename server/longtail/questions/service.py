from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from longtail.accounts.models import Profile
from longtail.errors import ApiError
from longtail.extensions import db
from longtail.friends.service import select_blocked_ids
from longtail.member_records import find_record
from longtail.members.service import get_visible_post
from longtail.notifications.models import Notification, NotificationType
from longtail.notifications.service import build_preview, notify_members
from longtail.questions.models import Answer, AnswerVote, Question
from longtail.questions.schemas import AnswerInput, QuestionInput

# The limit bounds a thread, which is therefore not paginated.
MAX_ANSWER_COUNT = 200


def save_question(question_id: UUID, question_input: QuestionInput, owner: Profile) -> None:
    question = find_record(Question, question_id, owner, for_update=True)
    question = question or Question(id=question_id, user_id=owner.id)
    question.title, question.body = question_input.title, question_input.body
    question.tags = [tag.value for tag in dict.fromkeys(question_input.tags)]
    db.session.add(question)


def save_answer(answer_id: UUID, answer_input: AnswerInput, owner: Profile) -> None:
    """Only a new answer notifies the member who asked."""
    body = answer_input.body
    if answer := find_record(Answer, answer_id, owner, for_update=True):
        answer.body = body
        statement = update(Notification).filter_by(answer_id=answer_id)
        db.session.execute(statement.values(preview=build_preview(body)))
        return
    question = get_visible_post(Question, answer_input.question_id)
    count_query = select(func.count()).where(Answer.question_id == question.id)
    if db.session.execute(count_query).scalar_one() >= MAX_ANSWER_COUNT:
        raise ApiError(422, "answer_limit_reached", max_count=MAX_ANSWER_COUNT)
    db.session.add(Answer(id=answer_id, user_id=owner.id, question_id=question.id, body=body))
    db.session.flush()

    blocked_ids = db.session.scalars(select_blocked_ids(question.user_id)).all()
    if owner.id != question.user_id and owner.id not in blocked_ids:
        notify_members(
            [question.user_id],
            NotificationType.ANSWER,
            question.id,
            actor=owner,
            text=body,
            answer_id=answer_id,
        )


def save_vote(answer_id: UUID, voter: Profile) -> None:
    if get_visible_post(Answer, answer_id).user_id == voter.id:
        raise ApiError(403, "own_answer_vote")
    statement = insert(AnswerVote).values(answer_id=answer_id, user_id=voter.id)
    db.session.execute(statement.on_conflict_do_nothing())


def delete_vote(answer_id: UUID, voter: Profile) -> None:
    db.session.execute(delete(AnswerVote).filter_by(answer_id=answer_id, user_id=voter.id))
