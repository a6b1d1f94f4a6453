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
  metamizole:
    label: Metamizole
    target: スルピリン
    pronunciation: surupirin
    english: metamizole
  nsaids:
    label: NSAIDs
    target: 非ステロイド性抗炎症薬
    pronunciation: hisuteroidosei kōenshōyaku
    audioText: ひステロイドせいこうえんしょうやく
    english: NSAIDs
  codeine:
    label: Codeine
    target: コデイン
    pronunciation: kodein
    english: codeine
  morphine:
    label: Morphine
    target: モルヒネ
    pronunciation: moruhine
    english: morphine
  tramadol:
    label: Tramadol
    target: トラマドール
    pronunciation: toramadōru
    english: tramadol
  opioids:
    label: Opioids
    target: オピオイド
    pronunciation: opioido
    english: opioids
  antibiotics:
    label: Antibiotics
    target: 抗生物質
    pronunciation: kōsei busshitsu
    audioText: こうせいぶっしつ
    english: antibiotics
  penicillin:
    label: Penicillin
    target: ペニシリン
    pronunciation: penishirin
    english: penicillin
  amoxicillin:
    label: Amoxicillin
    target: アモキシシリン
    pronunciation: amokishishirin
    english: amoxicillin
  cephalosporins:
    label: Cephalosporins
    target: セフェム系抗生物質
    pronunciation: sefemukei kōsei busshitsu
    audioText: セフェムけいこうせいぶっしつ
    english: cephalosporins
  sulfonamides:
    label: Sulfonamides
    target: サルファ剤
    pronunciation: sarufazai
    audioText: さるふぁざい
    english: sulfonamides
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
  salbutamol:
    label: Salbutamol
    target: サルブタモール
    pronunciation: sarubutamōru
    english: salbutamol
  steroid_inhaler:
    label: Steroid inhaler
    target: 吸入ステロイド薬
    pronunciation: kyūnyū suteroidoyaku
    audioText: きゅうにゅうステロイドやく
    english: inhaled steroids
  prednisolone:
    label: Prednisolone
    target: プレドニゾロン
    pronunciation: puredonizoron
    english: prednisolone
  hydrocortisone:
    label: Hydrocortisone
    target: ヒドロコルチゾン
    pronunciation: hidorokoruchizon
    english: hydrocortisone
  insulin:
    label: Insulin
    target: インスリン
    pronunciation: insurin
    english: insulin
  metformin:
    label: Metformin
    target: メトホルミン
    pronunciation: metohorumin
    english: metformin
  glucagon:
    label: Glucagon
    target: グルカゴン
    pronunciation: gurukagon
    english: glucagon
  semaglutide:
    label: Semaglutide
    target: セマグルチド
    pronunciation: semaguruchido
    english: semaglutide
  anticoagulants:
    label: Anticoagulants
    target: 抗凝固薬
    pronunciation: kōgyōkoyaku
    audioText: こうぎょうこやく
    english: anticoagulants
  warfarin:
    label: Warfarin
    target: ワルファリン
    pronunciation: warufarin
    english: warfarin
  apixaban:
    label: Apixaban
    target: アピキサバン
    pronunciation: apikisaban
    english: apixaban
  rivaroxaban:
    label: Rivaroxaban
    target: リバーロキサバン
    pronunciation: ribārokisaban
    english: rivaroxaban
  clopidogrel:
    label: Clopidogrel
    target: クロピドグレル
    pronunciation: kuropidogureru
    english: clopidogrel
  beta_blockers:
    label: Beta blockers
    target: ベータ遮断薬
    pronunciation: bēta shadan’yaku
    audioText: ベータしゃだんやく
    english: beta blockers
  ace_inhibitors:
    label: ACE inhibitors
    target: ACE阻害薬
    pronunciation: ēsu sogaiyaku
    audioText: エースそがいやく
    english: ACE inhibitors
  amlodipine:
    label: Amlodipine
    target: アムロジピン
    pronunciation: amurojipin
    english: amlodipine
  diuretics:
    label: Diuretics
    target: 利尿薬
    pronunciation: rinyōyaku
    audioText: りにょうやく
    english: diuretics
  statins:
    label: Statins
    target: スタチン
    pronunciation: sutachin
    english: statins
  glyceryl_trinitrate:
    label: Glyceryl trinitrate
    target: ニトログリセリン
    pronunciation: nitoroguriserin
    english: glyceryl trinitrate
  levothyroxine:
    label: Levothyroxine
    target: レボチロキシン
    pronunciation: rebochirokishin
    english: levothyroxine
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
  antidepressants:
    label: Antidepressants
    target: 抗うつ薬
    pronunciation: kōutsuyaku
    audioText: こううつやく
    english: antidepressants
  sertraline:
    label: Sertraline
    target: セルトラリン
    pronunciation: serutorarin
    english: sertraline
  lithium:
    label: Lithium
    target: 炭酸リチウム
    pronunciation: tansan richiumu
    audioText: たんさんリチウム
    english: lithium
  levetiracetam:
    label: Levetiracetam
    target: レベチラセタム
    pronunciation: rebechirasetamu
    english: levetiracetam
  lamotrigine:
    label: Lamotrigine
    target: ラモトリギン
    pronunciation: ramotorigin
    english: lamotrigine
  valproate:
    label: Valproate
    target: バルプロ酸
    pronunciation: barupurosan
    audioText: バルプロさん
    english: valproate
  methylphenidate:
    label: Methylphenidate
    target: メチルフェニデート
    pronunciation: mechirufenidēto
    english: methylphenidate
  immunosuppressants:
    label: Immunosuppressants
    target: 免疫抑制薬
    pronunciation: men’eki yokuseiyaku
    audioText: めんえきよくせいやく
    english: immunosuppressants
  contraceptive_pill:
    label: The contraceptive pill
    target: 経口避妊薬
    pronunciation: keikō hinin’yaku
    audioText: けいこうひにんやく
    english: the contraceptive pill
  local_anaesthetics:
    label: Local anaesthetics
    target: 局所麻酔薬
    pronunciation: kyokusho masuiyaku
    audioText: きょくしょますいやく
    english: local anaesthetics
  general_anaesthetics:
    label: General anaesthetics
    target: 全身麻酔薬
    pronunciation: zenshin masuiyaku
    audioText: ぜんしんますいやく
    english: general anaesthetics
  latex:
    label: Latex
    target: ラテックス
    pronunciation: ratekkusu
    english: latex
  iodinated_contrast:
    label: Iodinated contrast
    target: ヨード造影剤
    pronunciation: yōdo zōeizai
    audioText: ヨードぞうえいざい
    english: iodinated contrast
  cough_syrup:
    label: Cough syrup
    target: 咳止めシロップ
    pronunciation: sekidome shiroppu
    audioText: せきどめシロップ
    english: cough syrup
