photo_unknown: That photo didn’t reach us. Please add it again.
review_target_unknown: That is no longer listed, so it can’t be reviewed.
duplicate_review: You already reviewed this place
duplicate_trail_review: You already reviewed this trail
review_limit_reached: You can keep up to {max_count} reviews.
invalid_rating: Choose from 1 to 5 stars.
invalid_photoIds: Add up to 6 photos.
invalid_tags: Choose up to 3 topics.
answer_limit_reached: This question already has {max_count} answers.
own_answer_vote: You can’t upvote your own answer.
friendship_with_self: That’s you.
friend_request_refused: You can’t send this member a request.
friendship_limit_reached: You can have up to {max_count} friends, requests and blocks.
not_friends: You can only message your friends.
not_in_chat: You’re not in this chat.
meetup_full: This meetup chat is full, with {max_count} members.
message_empty: Write a message, or add a photo or a place.
shared_place_unknown: That place is no longer listed.
own_content_report: You can edit or delete your own posts instead.
