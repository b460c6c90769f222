"""The generated sample district."""
