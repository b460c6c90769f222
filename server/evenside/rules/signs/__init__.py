"""A parser of parking sign text: tokens -> clauses -> rules."""
