photo_unknown: 我们没有收到这张照片，请重新添加。
review_target_unknown: 该内容已下架，无法点评。
duplicate_review: 你已点评过这个地点
duplicate_trail_review: 你已点评过这条步道
review_limit_reached: 最多可保留 {max_count} 条点评。
invalid_rating: 请选择 1 到 5 星。
invalid_photoIds: 最多可添加 6 张照片。
invalid_tags: 最多可选择 3 个话题。
answer_limit_reached: 该问题已有 {max_count} 个回答。
own_answer_vote: 不能给自己的回答点赞。
friendship_with_self: 这是你自己。
friend_request_refused: 无法向该成员发送申请。
friendship_limit_reached: 好友、申请和屏蔽合计最多 {max_count} 个。
not_friends: 只能给好友发消息。
not_in_chat: 你不在这个聊天中。
meetup_full: 该活动群聊已满 {max_count} 人。
message_empty: 请输入消息，或添加照片、地点。
shared_place_unknown: 该地点已下架。
own_content_report: 你可以直接编辑或删除自己发布的内容。
