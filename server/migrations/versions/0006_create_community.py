"""Create reviews, questions, chats and reports"""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "friendships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("friend_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "accepted",
                "blocked",
                name="friendshipstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.CheckConstraint("user_id <> friend_id", name=op.f("ck_friendships_different_members")),
        sa.ForeignKeyConstraint(
            ["friend_id"],
            ["profiles.id"],
            name=op.f("fk_friendships_friend_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_friendships_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "friend_id", name=op.f("pk_friendships")),
    )
    op.create_index(op.f("ix_friendships_friend_id"), "friendships", ["friend_id"], unique=False)
    op.create_table(
        "questions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("tags", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_questions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_questions")),
    )
    op.create_index(
        op.f("ix_questions_created_at_id"), "questions", ["created_at", "id"], unique=False
    )
    op.create_index(op.f("ix_questions_user_id"), "questions", ["user_id"], unique=False)
    op.create_table(
        "reports",
        sa.Column(
            "target_type",
            sa.Enum(
                "review",
                "tip",
                "question",
                "answer",
                "message",
                "profile",
                name="reporttargettype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=False),
        sa.Column("reporter_id", sa.Uuid(), nullable=False),
        sa.Column("author_id", sa.Uuid(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "spam",
                "offensive",
                "misleading",
                "private_information",
                "other",
                name="reportreason",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("is_dismissed", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["profiles.id"], name=op.f("fk_reports_author_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"],
            ["profiles.id"],
            name=op.f("fk_reports_reporter_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("target_type", "target_id", "reporter_id", name=op.f("pk_reports")),
    )
    op.create_index(op.f("ix_reports_author_id"), "reports", ["author_id"], unique=False)
    op.create_index(op.f("ix_reports_reporter_id"), "reports", ["reporter_id"], unique=False)
    op.create_table(
        "answers",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("question_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["question_id"],
            ["questions.id"],
            name=op.f("fk_answers_question_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_answers_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_answers")),
    )
    op.create_index(op.f("ix_answers_question_id"), "answers", ["question_id"], unique=False)
    op.create_index(op.f("ix_answers_user_id"), "answers", ["user_id"], unique=False)
    op.create_table(
        "answer_votes",
        sa.Column("answer_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["answer_id"],
            ["answers.id"],
            name=op.f("fk_answer_votes_answer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_answer_votes_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("answer_id", "user_id", name=op.f("pk_answer_votes")),
    )
    op.create_index(op.f("ix_answer_votes_user_id"), "answer_votes", ["user_id"], unique=False)
    op.create_table(
        "external_reviews",
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=False),
        sa.Column("author_name", sa.Text(), nullable=True),
        sa.Column("rating", sa.Double(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=True),
        sa.Column("photo_digests", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("published_at", sa.Date(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint("rating BETWEEN 0 AND 5", name=op.f("ck_external_reviews_rating_range")),
        sa.ForeignKeyConstraint(
            ["place_id"], ["places.id"], name=op.f("fk_external_reviews_place_id")
        ),
        sa.PrimaryKeyConstraint("source", "id", name=op.f("pk_external_reviews")),
    )
    op.create_index(
        op.f("ix_external_reviews_place_id"), "external_reviews", ["place_id"], unique=False
    )
    op.create_table(
        "reviews",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column("trail_id", sa.Text(), nullable=True),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "char_length(body) BETWEEN 10 AND 2000", name=op.f("ck_reviews_body_length")
        ),
        sa.CheckConstraint(
            "num_nonnulls(place_id, trail_id) = 1", name=op.f("ck_reviews_one_target")
        ),
        sa.CheckConstraint("rating BETWEEN 1 AND 5", name=op.f("ck_reviews_rating_range")),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_reviews_place_id")),
        sa.ForeignKeyConstraint(["trail_id"], ["trails.id"], name=op.f("fk_reviews_trail_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_reviews_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_reviews")),
        sa.UniqueConstraint("user_id", "place_id", name=op.f("uq_reviews_user_id_place_id")),
        sa.UniqueConstraint("user_id", "trail_id", name=op.f("uq_reviews_user_id_trail_id")),
    )
    op.create_index(
        op.f("ix_reviews_place_id_created_at_id"),
        "reviews",
        ["place_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_reviews_trail_id_created_at_id"),
        "reviews",
        ["trail_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_reviews_user_id"), "reviews", ["user_id"], unique=False)
    op.create_table(
        "chats",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Text(), nullable=True),
        sa.Column("first_member_id", sa.Uuid(), nullable=True),
        sa.Column("second_member_id", sa.Uuid(), nullable=True),
        sa.CheckConstraint(
            "(event_id IS NULL) = (first_member_id IS NOT NULL)", name=op.f("ck_chats_one_subject")
        ),
        sa.CheckConstraint(
            "first_member_id < second_member_id", name=op.f("ck_chats_ordered_members")
        ),
        sa.ForeignKeyConstraint(["event_id"], ["events.id"], name=op.f("fk_chats_event_id")),
        sa.ForeignKeyConstraint(
            ["first_member_id"],
            ["profiles.id"],
            name=op.f("fk_chats_first_member_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["second_member_id"],
            ["profiles.id"],
            name=op.f("fk_chats_second_member_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_chats")),
        sa.UniqueConstraint("event_id", name=op.f("uq_chats_event_id")),
        sa.UniqueConstraint(
            "first_member_id",
            "second_member_id",
            name=op.f("uq_chats_first_member_id_second_member_id"),
        ),
    )
    op.create_index(op.f("ix_chats_second_member_id"), "chats", ["second_member_id"], unique=False)
    op.create_table(
        "chat_members",
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("read_until", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"], ["chats.id"], name=op.f("fk_chat_members_chat_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_chat_members_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("chat_id", "user_id", name=op.f("pk_chat_members")),
    )
    op.create_index(op.f("ix_chat_members_user_id"), "chat_members", ["user_id"], unique=False)
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("chat_id", sa.Uuid(), nullable=False),
        sa.Column("place_id", sa.Text(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
        sa.Column("body", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["chat_id"], ["chats.id"], name=op.f("fk_messages_chat_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["place_id"], ["places.id"], name=op.f("fk_messages_place_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_messages_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
    )
    op.create_index(
        op.f("ix_messages_chat_id_created_at_id"),
        "messages",
        ["chat_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(op.f("ix_messages_user_id"), "messages", ["user_id"], unique=False)
    op.create_table(
        "member_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("review_id", sa.Uuid(), nullable=True),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.Column("width_px", sa.Integer(), nullable=False),
        sa.Column("height_px", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_member_photos_message_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["review_id"],
            ["reviews.id"],
            name=op.f("fk_member_photos_review_id"),
            ondelete="SET NULL",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_member_photos_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_member_photos")),
        sa.UniqueConstraint("message_id", name=op.f("uq_member_photos_message_id")),
    )
    op.create_index(
        op.f("ix_member_photos_review_id"), "member_photos", ["review_id"], unique=False
    )
    op.create_index(op.f("ix_member_photos_user_id"), "member_photos", ["user_id"], unique=False)
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "message",
                "friend_request",
                "friend_accepted",
                "answer",
                name="notificationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("ref_id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=False),
        sa.Column("message_id", sa.Uuid(), nullable=True),
        sa.Column("answer_id", sa.Uuid(), nullable=True),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column("is_read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["actor_id"],
            ["profiles.id"],
            name=op.f("fk_notifications_actor_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["answer_id"],
            ["answers.id"],
            name=op.f("fk_notifications_answer_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["message_id"],
            ["messages.id"],
            name=op.f("fk_notifications_message_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["profiles.id"], name=op.f("fk_notifications_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
        sa.UniqueConstraint(
            "user_id", "type", "ref_id", name=op.f("uq_notifications_user_id_type_ref_id")
        ),
    )
    op.create_index(op.f("ix_notifications_actor_id"), "notifications", ["actor_id"], unique=False)
    op.create_index(
        op.f("ix_notifications_answer_id"), "notifications", ["answer_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_message_id"), "notifications", ["message_id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.add_column(
        "profiles",
        sa.Column(
            "role",
            sa.Enum("local", "expat", "traveller", name="memberrole", native_enum=False, length=32),
            server_default="traveller",
            nullable=False,
        ),
    )
    op.add_column(
        "profiles",
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
    )
    op.add_column(
        "profiles", sa.Column("deletion_requested_at", sa.DateTime(timezone=True), nullable=True)
    )
    op.create_index(
        op.f("ix_profiles_deletion_requested_at"),
        "profiles",
        ["deletion_requested_at"],
        unique=False,
    )
    op.add_column(
        "trail_tips",
        sa.Column(
            "status",
            sa.Enum(
                "visible",
                "reported",
                "hidden",
                name="moderationstatus",
                native_enum=False,
                length=32,
            ),
            server_default="visible",
            nullable=False,
        ),
    )


def downgrade() -> None:
    op.drop_column("trail_tips", "status")
    op.drop_index(op.f("ix_profiles_deletion_requested_at"), table_name="profiles")
    op.drop_column("profiles", "deletion_requested_at")
    op.drop_column("profiles", "status")
    op.drop_column("profiles", "role")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_message_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_answer_id"), table_name="notifications")
    op.drop_index(op.f("ix_notifications_actor_id"), table_name="notifications")
    op.drop_table("notifications")
    op.drop_index(op.f("ix_member_photos_user_id"), table_name="member_photos")
    op.drop_index(op.f("ix_member_photos_review_id"), table_name="member_photos")
    op.drop_table("member_photos")
    op.drop_index(op.f("ix_messages_user_id"), table_name="messages")
    op.drop_index(op.f("ix_messages_chat_id_created_at_id"), table_name="messages")
    op.drop_table("messages")
    op.drop_index(op.f("ix_chat_members_user_id"), table_name="chat_members")
    op.drop_table("chat_members")
    op.drop_index(op.f("ix_chats_second_member_id"), table_name="chats")
    op.drop_table("chats")
    op.drop_index(op.f("ix_reviews_user_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_trail_id_created_at_id"), table_name="reviews")
    op.drop_index(op.f("ix_reviews_place_id_created_at_id"), table_name="reviews")
    op.drop_table("reviews")
    op.drop_index(op.f("ix_external_reviews_place_id"), table_name="external_reviews")
    op.drop_table("external_reviews")
    op.drop_index(op.f("ix_answer_votes_user_id"), table_name="answer_votes")
    op.drop_table("answer_votes")
    op.drop_index(op.f("ix_answers_user_id"), table_name="answers")
    op.drop_index(op.f("ix_answers_question_id"), table_name="answers")
    op.drop_table("answers")
    op.drop_index(op.f("ix_reports_reporter_id"), table_name="reports")
    op.drop_index(op.f("ix_reports_author_id"), table_name="reports")
    op.drop_table("reports")
    op.drop_index(op.f("ix_questions_user_id"), table_name="questions")
    op.drop_index(op.f("ix_questions_created_at_id"), table_name="questions")
    op.drop_table("questions")
    op.drop_index(op.f("ix_friendships_friend_id"), table_name="friendships")
    op.drop_table("friendships")
