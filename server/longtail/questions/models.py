from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from longtail.database import Model
from longtail.members.models import Post
from longtail.text_search import build_search_indexes


class QuestionTag(StrEnum):
    TRANSPORT = "transport"
    FOOD = "food"
    BEACHES = "beaches"
    TRAILS = "trails"
    STAYS = "stays"
    VISAS = "visas"
    HEALTH = "health"
    FAMILY = "family"
    NIGHTLIFE = "nightlife"
    LIVING = "living"


class Question(Post):
    __tablename__ = "questions"
    __table_args__ = (
        Index(None, "created_at", "id"),
        Index(None, "tags", postgresql_using="gin"),
        *build_search_indexes("questions_text", "(title || ' ') || body"),
    )

    title: Mapped[str]
    tags: Mapped[list[str]]


class Answer(Post):
    __tablename__ = "answers"

    question_id: Mapped[UUID] = mapped_column(
        ForeignKey("questions.id", ondelete="CASCADE"), index=True
    )


class AnswerVote(Model):
    __tablename__ = "answer_votes"

    answer_id: Mapped[UUID] = mapped_column(
        ForeignKey("answers.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True, index=True
    )
