label: Part of the body
picker: choice
default: stomach
wordCategories: [body]
items:
  head:
    label: Head
    target: 頭
    pronunciation: atama
    audioText: あたま
    english: head
  face:
    label: Face
    target: 顔
    pronunciation: kao
    audioText: かお
    english: face
  eye:
    label: Eye
    target: 目
    pronunciation: me
    audioText: め
    english: eye
  ear:
    label: Ear
    target: 耳
    pronunciation: mimi
    audioText: みみ
    english: ear
  nose:
    label: Nose
    target: 鼻
    pronunciation: hana
    audioText: ハナ
    english: nose
  mouth:
    label: Mouth
    target: 口
    pronunciation: kuchi
    audioText: くち
    english: mouth
  lip:
    label: Lip
    target: 唇
    pronunciation: kuchibiru
    audioText: くちびる
    english: lip
  tongue:
    label: Tongue
    target: 舌
    pronunciation: shita
    audioText: した
    english: tongue
  tooth:
    label: Tooth
    target: 歯
    pronunciation: ha
    audioText: ハ
    english: tooth
  throat:
    label: Throat
    target: 喉
    pronunciation: nodo
    audioText: のど
    english: throat
  neck:
    label: Neck
    target: 首
    pronunciation: kubi
    audioText: くび
    english: neck
  shoulder:
    label: Shoulder
    target: 肩
    pronunciation: kata
    audioText: かた
    english: shoulder
  arm:
    label: Arm
    target: 腕
    pronunciation: ude
    audioText: うで
    english: arm
  elbow:
    label: Elbow
    target: ひじ
    pronunciation: hiji
    english: elbow
  wrist:
    label: Wrist
    target: 手首
    pronunciation: tekubi
    audioText: てくび
    english: wrist
  hand:
    label: Hand
    target: 手
    pronunciation: te
    audioText: て
    english: hand
  finger:
    label: Finger
    target: 手の指
    pronunciation: te no yubi
    audioText: てのゆび
    english: finger
  chest:
    label: Chest
    target: 胸
    pronunciation: mune
    audioText: むね
    english: chest
  breast:
    label: Breast
    target: 乳房
    pronunciation: nyūbō
    audioText: にゅうぼう
    english: breast
  rib:
    label: Rib
    target: 肋骨
    pronunciation: rokkotsu
    audioText: ろっこつ
    english: rib
  back:
    label: Back
    target: 背中
    pronunciation: senaka
    audioText: せなか
    english: back
  lower_back:
    target: 腰
    pronunciation: koshi
    english: lower back
  stomach:
    label: Stomach
    target: おなか
    pronunciation: onaka
    english: stomach
  hip:
    label: Hip
    target: 股関節
    pronunciation: kokansetsu
    audioText: こかんせつ
    english: hip
  leg:
    label: Leg
    target: 脚
    pronunciation: ashi
    audioText: あし
    english: leg
  knee:
    label: Knee
    target: ひざ
    pronunciation: hiza
    english: knee
  ankle:
    label: Ankle
    target: 足首
    pronunciation: ashikubi
    audioText: あしくび
    english: ankle
  foot:
    label: Foot
    target: 足
    pronunciation: ashi
    audioText: あし
    english: foot
  toe:
    label: Toe
    target: 足の指
    pronunciation: ashi no yubi
    audioText: あしのゆび
    english: toe
  skin:
    label: Skin
    target: 皮膚
    pronunciation: hifu
    audioText: ひふ
    english: skin
  bladder:
    label: Bladder
    target: 膀胱
    pronunciation: bōkō
    audioText: ぼうこう
    english: bladder
  genitals:
    label: Genitals
    target: 陰部
    pronunciation: inbu
    audioText: いんぶ
    english: genital area
  thumb:
    label: Thumb
    target: 親指
    pronunciation: oyayubi
    english: thumb
