invalid_email: 请检查邮箱地址。
invalid_code: 请输入邮件中的 6 位数字。
invalid_displayName: 请输入不超过 50 个字的昵称。
invalid_homeCountry: 请从列表中选择国家或地区。
sign_in_code_rejected: 验证码错误或已过期，请检查或重新获取。
mail_unavailable: 暂时无法发送邮件，请重试。
sign_in_mail_subject: "{code} 是你的 Longtail 验证码"
sign_in_mail_body: |
  请在 Longtail 中输入以下验证码登录：

  {code}

  验证码仅可使用一次，{lifetime_minutes} 分钟内有效。如非本人操作，请忽略这封邮件。
default_display_name: 旅行者
