budget_trip_limit_reached: You can back up {max_count} budgets. Delete one to make room.
budget_trip_unknown: This expense’s budget isn’t backed up yet. Save the budget again, then the expense.
expense_limit_reached: You can back up {max_count} expenses. Export and delete an old budget to make room.
