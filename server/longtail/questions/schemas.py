from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from longtail.members.schemas import Member
from longtail.pagination import PageQuery
from longtail.questions.models import QuestionTag
from longtail.schemas import ApiSchema, MultilineText, OptionalMultilineText, SingleLineText

MAX_BODY_LENGTH = 2000


class QuestionQuery(PageQuery):
    query: SingleLineText | None = Field(default=None, max_length=80)
    tag: QuestionTag | None = None


class QuestionInput(ApiSchema):
    title: Annotated[SingleLineText, Field(min_length=10, max_length=150)]
    body: OptionalMultilineText = Field(max_length=MAX_BODY_LENGTH)
    tags: list[QuestionTag] = Field(max_length=3)


class AnswerInput(ApiSchema):
    question_id: UUID
    body: MultilineText = Field(max_length=MAX_BODY_LENGTH)


class Answer(ApiSchema):
    id: UUID
    question_id: UUID
    author: Member
    body: str
    votes: int
    has_voted: bool = Field(description="Of the authenticated member; false for a guest.")
    created_at: datetime


class Question(ApiSchema):
    id: UUID
    author: Member
    title: str
    body: str
    tags: list[QuestionTag]
    answer_count: int
    top_answer: Answer | None
    created_at: datetime


class QuestionPage(ApiSchema):
    items: list[Question]
    next_cursor: str | None


class QuestionThread(ApiSchema):
    question: Question
    answers: list[Answer] = Field(description="Most upvoted first, then oldest first.")
