malformed_request: 无法读取该请求，请更新应用后重试。
unauthorized: 请登录后继续。
forbidden: 你没有访问权限。
not_found: 没有找到该内容。
method_not_allowed: 这里不支持该操作。
request_too_large: 内容太大，无法发送。
validation_failed: 部分信息有误，请再检查一下。
rate_limited: 尝试次数过多，请几分钟后再试。
server_error: 我们这边出了点问题，请重试。
service_unavailable: Longtail 暂时不可用，请稍后再试。
image_unreadable: 无法打开这张照片，请选择 JPEG、PNG 或 WebP 图片。
image_too_large: 照片太大，上限为 {max_megabytes} MB、{max_megapixels} 百万像素。
