trail_unknown: 该步道不在指南中。
ride_too_short: 距离太短，无法保存
ride_points_missing: 这条记录没有轨迹点，无法备份。
ride_limit_reached: 最多可备份 {max_count} 条轨迹，请先删除一条。
tip_limit_reached: 最多可分享 {max_count} 条贴士，请先删除一条。
gpx_too_large: 文件太大，上限为 {max_megabytes} MB。
gpx_too_many_points: 文件中的点太多，上限为 {max_count} 个。
gpx_unreadable: 无法读取该 GPX 文件，请重新导出为 GPX。
gpx_without_route: 文件中没有可跟随的轨迹或路线，只有零散的点或没有内容。
gpx_invalid_position: 文件中含有无效的位置或时间。
