export const post = {
  title: { en: 'New work', ja: '作品を投稿' },
  editTitle: { en: 'Edit work', ja: '作品を編集' },
  publish: { en: 'Publish', ja: '公開する' },
  saveChanges: { en: 'Publish changes', ja: '変更を公開する' },
  offline: {
    en: 'You cannot publish while offline. Your draft is kept on this device.',
    ja: 'オフラインのため公開できません。下書きはこの端末に保存されます。',
  },
  genreIsFixed: {
    en: 'A published work keeps its genre.',
    ja: '公開後はジャンルを変更できません。',
  },
  adding: {
    title: { en: 'Still adding your files', ja: 'ファイルを追加しています' },
    message: {
      en: 'If you leave now, those not yet added are left out of the draft.',
      ja: 'いま戻ると、追加が終わっていないファイルは下書きに保存されません。',
    },
    leave: { en: 'Leave anyway', ja: 'このまま戻る' },
  },
  direction: { en: 'Reading direction', ja: '読む方向' },
  headings: {
    work: { en: 'Work', ja: '作品' },
    about: { en: 'About it', ja: '作品について' },
    options: { en: 'Permissions and price', ja: '公開設定と価格' },
    links: { en: 'Series and links', ja: 'シリーズとリンク' },
  },
  about: {
    title: { en: 'Title', ja: 'タイトル' },
    caption: { en: 'Caption', ja: 'キャプション' },
    tags: { en: 'Tags', ja: 'タグ' },
    tagsHint: {
      en: 'Up to {{max}}, separated by spaces',
      ja: 'スペースで区切って{{max}}個まで',
    },
    sensitiveHint: {
      en: 'Stays covered until tapped',
      ja: 'タップされるまで内容を隠します',
    },
  },
  pages: {
    label: { en: 'Images', ja: '画像' },
    add: { en: 'Add images', ja: '画像を追加' },
    formats: { en: 'JPEG, PNG or WebP, up to 20 MB each', ja: 'JPEG・PNG・WebP、1枚20MBまで' },
    tapHint: {
      en: 'Tap an image to move, describe, replace or remove it.',
      ja: '画像をタップすると、移動・説明の追加・差し替え・削除ができます。',
    },
    unavailable: {
      en: 'Images cannot be posted in this version of Meguri. Texts can.',
      ja: '現在、画像の投稿はご利用いただけません。文章は投稿できます。',
    },
    sort: { en: 'Sort by file name', ja: 'ファイル名順に並べる' },
    page: { en: 'Page {{page}}', ja: '{{page}}枚目' },
    remove: { en: 'Remove', ja: '削除' },
    replace: { en: 'Replace', ja: '差し替え' },
    move: {
      first: { en: 'Move to the start', ja: '先頭へ移動' },
      earlier: { en: 'Move earlier', ja: 'ひとつ前へ移動' },
      later: { en: 'Move later', ja: 'ひとつ後ろへ移動' },
      last: { en: 'Move to the end', ja: '最後へ移動' },
    },
    alt: { en: 'Alt text', ja: '代替テキスト' },
    altHint: {
      en: 'Optional. Screen readers read it aloud.',
      ja: '任意。読み上げ機能で使われます。',
    },
  },
  text: {
    label: { en: 'Text', ja: '本文' },
    preview: { en: 'Preview', ja: 'プレビュー' },
    markup: {
      ruby: { en: 'Ruby', ja: 'ルビ' },
      emphasis: { en: 'Emphasis', ja: '傍点' },
      pageBreak: { en: 'Page break', ja: '改ページ' },
      chapter: { en: 'Chapter', ja: '章' },
    },
    section: { en: 'Section {{section}} of {{total}}', ja: 'パート {{section}} / {{total}}' },
    sections: { en: 'Go to a section', ja: 'パートを選ぶ' },
    previousSection: { en: 'Previous section', ja: '前のパート' },
    nextSection: { en: 'Next section', ja: '次のパート' },
    import: { en: 'Import a .txt file', ja: '.txtファイルを読み込む' },
    importQuestion: {
      en: 'The editor already has text. What should happen to it?',
      ja: 'すでに本文があります。読み込んだ文章をどうしますか？',
    },
    replace: { en: 'Replace it', ja: '置き換える' },
    append: { en: 'Add to the end', ja: '末尾に追加' },
  },
  options: {
    allowDownload: { en: 'Allow downloads', ja: 'ダウンロードを許可' },
    usageScope: { en: 'Usage scope', ja: '利用範囲' },
    allowShare: { en: 'Allow sharing', ja: '共有を許可' },
    shareHint: {
      en: 'Only the title and a link go to other apps',
      ja: 'ほかのアプリへはタイトルとリンクのみ送られます',
    },
    price: { en: 'Price in points', ja: '価格（ポイント）' },
    priceHint: {
      en: '0 is free; at most {{max, number}}',
      ja: '0にすると無料です（最大{{max, number}} pt）',
    },
    lockedPreview: { en: 'What people see before unlocking', ja: 'アンロック前に見える範囲' },
  },
  defaults: {
    title: { en: 'Posting defaults', ja: '投稿の初期設定' },
    intro: {
      en: 'New posts start with these options. They are kept on this device only.',
      ja: '新しい投稿は、この設定ではじまります。設定はこの端末にのみ保存されます。',
    },
    saved: { en: 'Your defaults are saved.', ja: '初期設定を保存しました。' },
  },
  links: {
    add: {
      previous: { en: 'Choose the previous part', ja: '前の話を選ぶ' },
      next: { en: 'Choose the next part', ja: '次の話を選ぶ' },
      related: { en: 'Add a related work', ja: '関連作品を追加' },
    },
    remove: { en: 'Remove the link to {{title}}', ja: '「{{title}}」へのリンクを外す' },
    find: { en: 'Title or pasted link', ja: 'タイトル、または作品のリンク' },
    shelves: {
      own: { en: 'My works', ja: '自分の作品' },
      liked: { en: 'Liked works', ja: 'いいねした作品' },
    },
    noneFound: {
      en: 'Nothing to link here. Type the start of a title, or paste a link.',
      ja: 'リンクできる作品がありません。タイトルの先頭を入力するか、リンクを貼り付けてください。',
    },
    noOwnFound: {
      en: 'Nothing to link here. A series is made of your own published works.',
      ja: 'リンクできる作品がありません。シリーズにできるのは、公開中の自分の作品だけです。',
    },
  },
  drafts: {
    title: { en: 'Drafts', ja: '下書き' },
    empty: {
      en: 'Unfinished posts save themselves here, on this device.',
      ja: '書きかけの投稿は、この端末に自動で保存されます。',
    },
    saved: { en: 'Draft saved', ja: '下書き保存済み' },
    latest: { en: 'Your latest draft', ja: '前回の下書き' },
    untitled: { en: 'Untitled', ja: '無題' },
    edit: { en: 'Unpublished changes', ja: '未公開の変更' },
    discard: { en: 'Discard', ja: '破棄する' },
    discardTitled: { en: 'Discard {{title}}', ja: '「{{title}}」を破棄' },
    discardQuestion: { en: 'Discard this draft?', ja: 'この下書きを破棄しますか？' },
    discardNote: { en: 'It cannot be brought back.', ja: '元には戻せません。' },
    discardEditNote: {
      en: 'Your changes are lost. The published work stays as it is.',
      ja: '変更内容は失われます。公開中の作品はそのまま残ります。',
    },
  },
  progress: {
    running: { en: 'Publishing…', ja: '公開しています…' },
    all: { en: 'All images', ja: 'すべての画像' },
    stalled: {
      en: 'Nothing is getting through. Wait, or cancel and go on later: what was sent is kept.',
      ja: '送信が止まっています。このまま待つか、キャンセルしてあとで再開してください。送信済みの分は残ります。',
    },
    failed: {
      en: 'Publishing did not finish. Your draft is kept.',
      ja: '公開を完了できませんでした。下書きは残っています。',
    },
    linksFailed: {
      en: 'The work is published, but its links may not be saved yet.',
      ja: '作品は公開されましたが、リンクが未保存の可能性があります。',
    },
    backToForm: { en: 'Back to the form', ja: '編集に戻る' },
  },
} as const;
