label: Item
picker: choice
default: glasses
wordCategories: [belongings, clothes]
items:
  glasses:
    label: Glasses
    target: 眼鏡
    pronunciation: megane
    audioText: めがね
    english: glasses
  sunglasses:
    label: Sunglasses
    target: サングラス
    pronunciation: sangurasu
    english: sunglasses
  watch:
    label: Watch
    target: 腕時計
    pronunciation: udedokei
    audioText: うでどけい
    english: watch
  phone:
    label: Phone
    target: 携帯電話
    pronunciation: keitai denwa
    audioText: けいたいでんわ
    english: phone
  laptop:
    label: Laptop
    target: ノートパソコン
    pronunciation: nōto pasokon
    english: laptop
  camera:
    label: Camera
    target: カメラ
    pronunciation: kamera
    english: camera
  suitcase:
    label: Suitcase
    target: スーツケース
    pronunciation: sūtsukēsu
    english: suitcase
  rucksack:
    label: Rucksack
    target: リュック
    pronunciation: ryukku
    english: rucksack
  handbag:
    label: Handbag
    target: ハンドバッグ
    pronunciation: handobaggu
    english: handbag
  shoes:
    label: Shoes
    target: 靴
    pronunciation: kutsu
    audioText: くつ
    english: shoes
  pushchair:
    label: Pushchair
    target: ベビーカー
    pronunciation: bebīkā
    english: pushchair
  wheelchair:
    label: Wheelchair
    target: 車椅子
    pronunciation: kurumaisu
    audioText: くるまいす
    english: wheelchair
  hearing_aid:
    label: Hearing aid
    target: 補聴器
    pronunciation: hochōki
    audioText: ほちょうき
    english: hearing aid
  bicycle:
    label: Bicycle
    target: 自転車
    pronunciation: jitensha
    audioText: じてんしゃ
    english: bicycle
  skis:
    label: Skis
    target: スキー板
    pronunciation: sukī ita
    audioText: スキーいた
    english: skis
