budget_trip_limit_reached: 最多可备份 {max_count} 个预算，请先删除一个。
budget_trip_unknown: 这笔支出所属的预算尚未备份。请先重新保存预算，再保存支出。
expense_limit_reached: 最多可备份 {max_count} 笔支出，请导出并删除旧预算。
