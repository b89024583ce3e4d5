name: Idea / 提案
description: Something that creators or viewers cannot do yet.
labels: [idea]
body:
  - type: markdown
    attributes:
      value: Meguri ranks nothing and has no public comments. Ideas that need either are declined.
  - type: textarea
    id: need
    attributes:
      label: What are you trying to do? / やりたいこと
    validations:
      required: true
  - type: textarea
    id: proposal
    attributes:
      label: How could it work? / 実現の案
