# Folded words that stand capitalized in lists of tools and are not tools.
>-
  microsoft google adobe apache
