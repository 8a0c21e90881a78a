"""Reading questions and answers. `reader_id` is None for a guest."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import exists, func, select

from longtail.extensions import db
from longtail.members.service import get_visible_post, select_visible_posts, serialize_member
from longtail.pagination import fetch_page
from longtail.questions import schemas
from longtail.questions.models import Answer, AnswerVote, Question


def list_answers_by_question_id(
    question_ids: list[UUID], reader_id: UUID | None
) -> dict[UUID, list[schemas.Answer]]:
    is_vote_of_answer = AnswerVote.answer_id == Answer.id
    vote_count = select(func.count()).where(is_vote_of_answer).scalar_subquery().label("votes")
    statement = (
        select_visible_posts(Answer)
        .add_columns(vote_count, exists().where(is_vote_of_answer, AnswerVote.user_id == reader_id))
        .where(Answer.question_id.in_(question_ids))
        .order_by(vote_count.desc(), Answer.created_at)
    )
    answers_by_question_id = defaultdict(list)
    for answer, votes, has_voted in db.session.execute(statement):
        answers_by_question_id[answer.question_id].append(
            schemas.Answer(
                id=answer.id,
                question_id=answer.question_id,
                author=serialize_member(answer.author),
                body=answer.body,
                votes=votes,
                has_voted=has_voted,
                created_at=answer.created_at,
            )
        )
    return answers_by_question_id


def serialize_question(question: Question, answers: list[schemas.Answer]) -> schemas.Question:
    return schemas.Question(
        id=question.id,
        author=serialize_member(question.author),
        title=question.title,
        body=question.body,
        tags=question.tags,
        answer_count=len(answers),
        top_answer=answers[0] if answers else None,
        created_at=question.created_at,
    )


def get_question_page(query: schemas.QuestionQuery, reader_id: UUID | None) -> schemas.QuestionPage:
    statement = select_visible_posts(Question)
    if query.tag:
        statement = statement.where(func.array_position(Question.tags, query.tag.value) > 0)
    # Substrings, because full-text search cannot split Thai into words.
    for word in (query.query or "").split():
        text = Question.title + " " + Question.body
        statement = statement.where(text.icontains(word, autoescape=True))
    page = fetch_page(statement, Question, query.cursor)
    answers = list_answers_by_question_id([question.id for question in page.records], reader_id)
    return schemas.QuestionPage(
        items=[serialize_question(question, answers[question.id]) for question in page.records],
        next_cursor=page.next_cursor,
    )


def get_question_thread(question_id: UUID, reader_id: UUID | None) -> schemas.QuestionThread:
    question = get_visible_post(Question, question_id)
    answers = list_answers_by_question_id([question_id], reader_id)[question_id]
    return schemas.QuestionThread(question=serialize_question(question, answers), answers=answers)
