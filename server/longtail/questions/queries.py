"""Reading questions and answers. `reader_id` is None for a guest."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.dialects.postgresql import distinct_on

from longtail.extensions import db
from longtail.members.service import get_visible_post, select_visible_posts, serialize_member
from longtail.pagination import fetch_page
from longtail.questions import schemas
from longtail.questions.models import Answer, AnswerVote, Question
from longtail.text_search import build_substring_condition

# Must equal the expression of the model's search indexes.
SEARCHED_TEXT = Question.title + " " + Question.body
VOTE_COUNT = select(func.count()).where(AnswerVote.answer_id == Answer.id).label("vote_count")
ANSWER_ORDER = (VOTE_COUNT.desc(), Answer.created_at)


def select_answers(reader_id: UUID | None) -> Select[*tuple[Any, ...]]:
    """Select visible answers with their vote counts and whether `reader_id` has voted."""
    has_voted = exists().where(AnswerVote.answer_id == Answer.id, AnswerVote.user_id == reader_id)
    return select_visible_posts(Answer).add_columns(VOTE_COUNT, has_voted)


def serialize_answer(answer: Answer, vote_count: int, has_voted: bool) -> schemas.Answer:
    return schemas.Answer(
        id=answer.id,
        question_id=answer.question_id,
        author=serialize_member(answer.author),
        body=answer.body,
        votes=vote_count,
        has_voted=has_voted,
        created_at=answer.created_at,
    )


def serialize_question(
    question: Question, top_answer: schemas.Answer | None, answer_count: int
) -> schemas.Question:
    return schemas.Question(
        id=question.id,
        author=serialize_member(question.author),
        title=question.title,
        body=question.body,
        tags=question.tags,
        answer_count=answer_count,
        top_answer=top_answer,
        created_at=question.created_at,
    )


def find_top_answers(
    question_ids: list[UUID], reader_id: UUID | None
) -> dict[UUID, tuple[schemas.Answer, int]]:
    """Return the top answer and the answer count of each question that has answers."""
    statement = (
        select_answers(reader_id)
        .add_columns(func.count().over(partition_by=Answer.question_id))
        .where(Answer.question_id.in_(question_ids))
        .ext(distinct_on(Answer.question_id))
        .order_by(Answer.question_id, *ANSWER_ORDER)
    )
    return {
        answer.question_id: (serialize_answer(answer, vote_count, has_voted), answer_count)
        for answer, vote_count, has_voted, answer_count in db.session.execute(statement)
    }


def get_question_page(query: schemas.QuestionQuery, reader_id: UUID | None) -> schemas.QuestionPage:
    statement = select_visible_posts(Question)
    if query.tag:
        statement = statement.where(Question.tags.bool_op("@>")([query.tag.value]))
    for word in (query.query or "").split():
        statement = statement.where(build_substring_condition(SEARCHED_TEXT, word))
    page = fetch_page(statement, Question, query.cursor)
    top_answers = find_top_answers([question.id for question in page.records], reader_id)
    items = [
        serialize_question(question, *top_answers.get(question.id, (None, 0)))
        for question in page.records
    ]
    return schemas.QuestionPage(items=items, next_cursor=page.next_cursor)


def get_question_thread(question_id: UUID, reader_id: UUID | None) -> schemas.QuestionThread:
    question = get_visible_post(Question, question_id)
    statement = select_answers(reader_id).where(Answer.question_id == question_id)
    rows = db.session.execute(statement.order_by(*ANSWER_ORDER))
    answers = [serialize_answer(*row) for row in rows]
    top_answer = answers[0] if answers else None
    return schemas.QuestionThread(
        question=serialize_question(question, top_answer, len(answers)), answers=answers
    )
