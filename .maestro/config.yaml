# Leaves out subflows/, which only other flows run.
flows:
  - '*.yaml'
