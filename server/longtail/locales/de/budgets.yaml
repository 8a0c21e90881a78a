budget_trip_limit_reached: Du kannst {max_count} Budgets sichern. Lösche eins, um Platz zu schaffen.
budget_trip_unknown: Das Budget dieser Ausgabe ist noch nicht gesichert. Speichere erst das Budget erneut, dann die Ausgabe.
expense_limit_reached: Du kannst {max_count} Ausgaben sichern. Exportiere und lösche ein altes Budget, um Platz zu schaffen.
