"""City files and their schema."""
