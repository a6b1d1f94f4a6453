label: Medicine
picker: choice
default: ibuprofen
wordCategories: [medicine]
items:
  ibuprofen:
    label: Ibuprofen
    target: イブプロフェン
    pronunciation: ibupurofen
    english: ibuprofen
  paracetamol:
    label: Paracetamol
    target: アセトアミノフェン
    pronunciation: asetoaminofen
    english: paracetamol
  aspirin:
    label: Aspirin
    target: アスピリン
    pronunciation: asupirin
    english: aspirin
  naproxen:
    label: Naproxen
    target: ナプロキセン
    pronunciation: napurokisen
    english: naproxen
  diclofenac:
    label: Diclofenac
    target: ジクロフェナク
    pronunciation: jikurofenaku
    english: diclofenac
  antihistamines:
    label: Antihistamines
    target: 抗ヒスタミン薬
    pronunciation: kōhisutamin’yaku
    audioText: こうヒスタミンやく
    english: antihistamines
  cetirizine:
    label: Cetirizine
    target: セチリジン
    pronunciation: sechirijin
    english: cetirizine
  loratadine:
    label: Loratadine
    target: ロラタジン
    pronunciation: roratajin
    english: loratadine
  hydrocortisone:
    label: Hydrocortisone
    target: ヒドロコルチゾン
    pronunciation: hidorokoruchizon
    english: hydrocortisone
  omeprazole:
    label: Omeprazole
    target: オメプラゾール
    pronunciation: omepurazōru
    english: omeprazole
  antacids:
    label: Antacids
    target: 制酸薬
    pronunciation: seisan’yaku
    audioText: せいさんやく
    english: antacids
  loperamide:
    label: Loperamide
    target: ロペラミド
    pronunciation: roperamido
    english: loperamide
  laxatives:
    label: Laxatives
    target: 便秘薬
    pronunciation: benpiyaku
    audioText: べんぴやく
    english: laxatives
  oral_rehydration_salts:
    label: Oral rehydration salts
    target: 経口補水液
    pronunciation: keikō hosuieki
    audioText: けいこうほすいえき
    english: oral rehydration salts
  salbutamol:
    label: Salbutamol
    target: サルブタモール
    pronunciation: sarubutamōru
    english: salbutamol
  insulin:
    label: Insulin
    target: インスリン
    pronunciation: insurin
    english: insulin
  antibiotics:
    label: Antibiotics
    target: 抗生物質
    pronunciation: kōsei busshitsu
    audioText: こうせいぶっしつ
    english: antibiotics
  contraceptive_pill:
    label: The contraceptive pill
    target: 経口避妊薬
    pronunciation: keikō hinin’yaku
    audioText: けいこうひにんやく
    english: the contraceptive pill
  cough_syrup:
    label: Cough syrup
    target: 咳止めシロップ
    pronunciation: sekidome shiroppu
    audioText: せきどめシロップ
    english: cough syrup
  childrens_paracetamol:
    label: Children’s paracetamol
    target: 子ども用のアセトアミノフェン
    pronunciation: kodomoyō no asetoaminofen
    english: children’s paracetamol
  childrens_ibuprofen:
    label: Children’s ibuprofen
    target: 子ども用のイブプロフェン
    pronunciation: kodomoyō no ibupurofen
    english: children’s ibuprofen
