name: Bug / 不具合
description: Something is wrong, lost or shown to the wrong person.
labels: [bug]
body:
  - type: textarea
    id: steps
    attributes:
      label: What did you do? / 操作の手順
      description: Attach the file or paste the text, if one is involved and you may share it.
    validations:
      required: true
  - type: textarea
    id: result
    attributes:
      label: What happened, and what did you expect? / 起きたことと、期待した動作
    validations:
      required: true
  - type: dropdown
    id: platform
    attributes:
      label: Where? / 環境
      options: [Android, iOS, Browser (development), Server]
    validations:
      required: true
  - type: input
    id: version
    attributes:
      label: App version and device / アプリのバージョンと端末
      description: The version is at the foot of Settings.
