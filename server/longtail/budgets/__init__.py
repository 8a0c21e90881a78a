"""Members' trip budgets and their expenses."""
