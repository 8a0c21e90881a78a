malformed_request: We couldn’t read that request. Update the app and try again.
unauthorized: Please sign in to continue.
forbidden: You don’t have access to this.
not_found: We couldn’t find that.
method_not_allowed: That action isn’t available here.
request_too_large: That is too large to send.
validation_failed: Some details need another look.
rate_limited: Too many attempts. Wait a few minutes and try again.
server_error: Something went wrong on our side. Please try again.
service_unavailable: Longtail is unavailable for a moment. Please try again soon.
image_unreadable: We couldn’t open that photo. Choose a JPEG, PNG or WebP image.
image_too_large: That photo is too large. The limit is {max_megabytes} MB and {max_megapixels} megapixels.
