favourite_target_unknown: 该内容已下架，无法收藏。
favourite_limit_reached: 最多可收藏 {max_count} 项，请先移除一项。
