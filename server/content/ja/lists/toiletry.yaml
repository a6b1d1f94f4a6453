label: Item
picker: choice
default: tampons
wordCategories: [toiletries]
items:
  plasters:
    label: Plasters
    target: ばんそうこう
    pronunciation: bansōkō
    english: plasters
  bandage:
    label: Bandage
    target: 包帯
    pronunciation: hōtai
    audioText: ほうたい
    english: a bandage
  antiseptic:
    label: Antiseptic
    target: 消毒液
    pronunciation: shōdokueki
    audioText: しょうどくえき
    english: antiseptic
  thermometer:
    label: Thermometer
    target: 体温計
    pronunciation: taionkei
    audioText: たいおんけい
    english: a thermometer
  nappies:
    label: Nappies
    target: おむつ
    pronunciation: omutsu
    english: nappies
  baby_wipes:
    label: Baby wipes
    target: おしりふき
    pronunciation: oshirifuki
    english: baby wipes
  baby_formula:
    label: Baby formula
    target: 粉ミルク
    pronunciation: konamiruku
    audioText: こなみるく
    english: baby formula
  dummy:
    label: Baby’s dummy
    target: おしゃぶり
    pronunciation: oshaburi
    english: a baby’s dummy
  tampons:
    label: Tampons
    target: タンポン
    pronunciation: tanpon
    english: tampons
  sanitary_towels:
    label: Sanitary towels
    target: 生理用ナプキン
    pronunciation: seiriyō napukin
    audioText: せいりようナプキン
    english: sanitary towels
  condoms:
    label: Condoms
    target: コンドーム
    pronunciation: kondōmu
    english: condoms
  pregnancy_test:
    label: Pregnancy test
    target: 妊娠検査薬
    pronunciation: ninshin kensayaku
    audioText: にんしんけんさやく
    english: a pregnancy test
  sun_cream:
    label: Sun cream
    target: 日焼け止め
    pronunciation: hiyakedome
    audioText: ひやけどめ
    english: sun cream
  insect_repellent:
    label: Insect repellent
    target: 虫よけ
    pronunciation: mushiyoke
    audioText: むしよけ
    english: insect repellent
  toothbrush:
    label: Toothbrush
    target: 歯ブラシ
    pronunciation: haburashi
    audioText: ハブラシ
    english: a toothbrush
  toothpaste:
    label: Toothpaste
    target: 歯磨き粉
    pronunciation: hamigakiko
    audioText: ハミガキコ
    english: toothpaste
  soap:
    label: Soap
    target: 石けん
    pronunciation: sekken
    audioText: せっけん
    english: soap
  shampoo:
    label: Shampoo
    target: シャンプー
    pronunciation: shanpū
    english: shampoo
  deodorant:
    label: Deodorant
    target: 制汗剤
    pronunciation: seikanzai
    audioText: せいかんざい
    english: deodorant
  razor:
    label: Razor
    target: かみそり
    pronunciation: kamisori
    english: a razor
  tissues:
    label: Tissues
    target: ティッシュ
    pronunciation: tisshu
    english: tissues
  toilet_paper:
    label: Toilet paper
    target: トイレットペーパー
    pronunciation: toirettopēpā
    english: toilet paper
  contact_lens_solution:
    label: Contact lens solution
    target: コンタクトの洗浄液
    pronunciation: kontakuto no senjōeki
    audioText: コンタクトのせんじょうえき
    english: contact lens solution
  eye_drops:
    label: Eye drops
    target: 目薬
    pronunciation: megusuri
    audioText: めぐすり
    english: eye drops
  earplugs:
    label: Earplugs
    target: 耳栓
    pronunciation: mimisen
    audioText: みみせん
    english: earplugs
  hand_sanitiser:
    label: Hand sanitiser
    target: 手の消毒液
    pronunciation: te no shōdokueki
    audioText: てのしょうどくえき
    english: hand sanitiser
  face_mask:
    label: Face mask
    target: マスク
    pronunciation: masuku
    english: a face mask
  shower_gel:
    label: Shower gel
    target: ボディソープ
    pronunciation: bodi sōpu
    english: shower gel
  after_sun:
    label: After-sun lotion
    target: 日焼け後のローション
    pronunciation: hiyakego no rōshon
    audioText: ひやけごのローション
    english: after-sun lotion
  lip_balm:
    label: Lip balm
    target: リップクリーム
    pronunciation: rippu kurīmu
    english: lip balm
  tweezers:
    label: Tweezers
    target: ピンセット
    pronunciation: pinsetto
    english: tweezers
  comb:
    label: Comb
    target: くし
    pronunciation: kushi
    english: a comb
  baby_bottle:
    label: Baby’s bottle
    target: 哺乳瓶
    pronunciation: honyūbin
    audioText: ほにゅうびん
    english: a baby’s bottle
  laundry_detergent:
    label: Laundry detergent
    target: 洗濯用洗剤
    pronunciation: sentakuyō senzai
    english: laundry detergent
  incontinence_pads:
    label: Incontinence pads
    target: 尿とりパッド
    pronunciation: nyōtori paddo
    audioText: にょうとりパッド
    english: incontinence pads
  contact_lenses:
    label: Contact lenses
    target: コンタクトレンズ
    pronunciation: kontakuto renzu
    english: contact lenses
  glucose_test_strips:
    label: Blood glucose test strips
    target: 血糖測定用のセンサー
    pronunciation: kettō sokuteiyō no sensā
    english: blood glucose test strips
  knee_support:
    label: Knee support
    target: ひざ用サポーター
    pronunciation: hizayō sapōtā
    english: a knee support
  insulin_needles:
    label: Insulin pen needles
    target: インスリンペン用の注射針
    pronunciation: insurin pen’yō no chūshabari
    audioText: インスリンペンようのちゅうしゃばり
    english: insulin pen needles
