label: Condition
picker: choice
default: epilepsy
wordCategories: [condition]
items:
  type_1_diabetes:
    label: Type 1 diabetes
    target: 一型糖尿病
    pronunciation: ichigata tōnyōbyō
    audioText: いちがたとうにょうびょう
    english: type 1 diabetes
  type_2_diabetes:
    label: Type 2 diabetes
    target: 二型糖尿病
    pronunciation: nigata tōnyōbyō
    audioText: にがたとうにょうびょう
    english: type 2 diabetes
  epilepsy:
    label: Epilepsy
    target: てんかん
    pronunciation: tenkan
    english: epilepsy
  asthma:
    label: Asthma
    target: ぜんそく
    pronunciation: zensoku
    english: asthma
  copd:
    label: COPD
    target: 慢性閉塞性肺疾患
    pronunciation: mansei heisokusei hai shikkan
    audioText: まんせいヘイソクせいハイしっかん
    english: COPD
  sleep_apnoea:
    label: Sleep apnoea
    target: 睡眠時無呼吸症候群
    pronunciation: suiminji mukokyū shōkōgun
    audioText: すいみんじむこきゅうしょうこうぐん
    english: sleep apnoea
  high_blood_pressure:
    label: High blood pressure
    target: 高血圧
    pronunciation: kōketsuatsu
    audioText: こうけつあつ
    english: high blood pressure
  low_blood_pressure:
    label: Low blood pressure
    target: 低血圧
    pronunciation: teiketsuatsu
    audioText: ていけつあつ
    english: low blood pressure
  heart_disease:
    label: Heart disease
    target: 心臓病
    pronunciation: shinzōbyō
    audioText: しんぞうびょう
    english: heart disease
  atrial_fibrillation:
    label: Atrial fibrillation
    target: 心房細動
    pronunciation: shinbō saidō
    audioText: しんぼうさいどう
    english: atrial fibrillation
  previous_heart_attack:
    label: Previous heart attack
    target: 心筋梗塞の既往
    pronunciation: shinkinkōsoku no kiō
    audioText: しんきんこうそくのきおう
    english: a history of heart attack
  previous_stroke:
    label: Previous stroke
    target: 脳卒中の既往
    pronunciation: nōsotchū no kiō
    audioText: のうそっちゅうのきおう
    english: a history of stroke
  thrombosis:
    label: Thrombosis
    target: 血栓症
    pronunciation: kessenshō
    audioText: けっせんしょう
    english: thrombosis
  haemophilia:
    label: Haemophilia
    target: 血友病
    pronunciation: ketsuyūbyō
    audioText: けつゆうびょう
    english: haemophilia
  anaemia:
    label: Anaemia
    target: 貧血
    pronunciation: hinketsu
    audioText: ひんけつ
    english: anaemia
  sickle_cell_disease:
    label: Sickle cell disease
    target: 鎌状赤血球症
    pronunciation: kamajō sekkekkyūshō
    audioText: かまじょうせっけっきゅうしょう
    english: sickle cell disease
  kidney_disease:
    label: Kidney disease
    target: 腎臓病
    pronunciation: jinzōbyō
    audioText: じんぞうびょう
    english: kidney disease
  liver_disease:
    label: Liver disease
    target: 肝臓病
    pronunciation: kanzōbyō
    audioText: かんぞうびょう
    english: liver disease
  hypothyroidism:
    label: Underactive thyroid
    target: 甲状腺機能低下症
    pronunciation: kōjōsen kinō teikashō
    audioText: こうじょうせんきのうていかしょう
    english: an underactive thyroid
  adrenal_insufficiency:
    label: Adrenal insufficiency
    target: 副腎不全
    pronunciation: fukujin fuzen
    audioText: ふくじんふぜん
    english: adrenal insufficiency
  cancer:
    label: Cancer
    target: がん
    pronunciation: gan
    english: cancer
  organ_transplant:
    label: Organ transplant
    target: 臓器移植歴
    pronunciation: zōki ishokureki
    audioText: ぞうきいしょくれき
    english: a transplanted organ
  weakened_immune_system:
    label: Weakened immune system
    target: 免疫機能の低下
    pronunciation: men’eki kinō no teika
    audioText: めんえききのうのていか
    english: a weakened immune system
  hiv:
    label: HIV
    target: HIV感染症
    pronunciation: eichiaibui kansenshō
    audioText: エイチアイブイかんせんしょう
    english: HIV
  crohns_disease:
    label: Crohn’s disease
    target: クローン病
    pronunciation: kurōnbyō
    audioText: クローンびょう
    english: Crohn’s disease
  ulcerative_colitis:
    label: Ulcerative colitis
    target: 潰瘍性大腸炎
    pronunciation: kaiyōsei daichōen
    audioText: かいようせいだいちょうえん
    english: ulcerative colitis
  stoma:
    label: Stoma
    target: ストーマ
    pronunciation: sutōma
    english: a stoma
  arthritis:
    label: Arthritis
    target: 関節炎
    pronunciation: kansetsuen
    audioText: かんせつえん
    english: arthritis
  migraine:
    label: Migraine
    target: 片頭痛
    pronunciation: henzutsū
    audioText: ヘンズツウ
    english: migraine
  multiple_sclerosis:
    label: Multiple sclerosis
    target: 多発性硬化症
    pronunciation: tahatsusei kōkashō
    audioText: タハツせいこうかしょう
    english: multiple sclerosis
  parkinsons_disease:
    label: Parkinson’s disease
    target: パーキンソン病
    pronunciation: pākinsonbyō
    audioText: パーキンソンびょう
    english: Parkinson’s disease
  dementia:
    label: Dementia
    target: 認知症
    pronunciation: ninchishō
    audioText: にんちしょう
    english: dementia
  autism:
    label: Autism
    target: 自閉症
    pronunciation: jiheishō
    audioText: ジヘイショウ
    english: autism
  depression:
    label: Depression
    target: うつ病
    pronunciation: utsubyō
    audioText: うつびょう
    english: depression
  anxiety_disorder:
    label: Anxiety disorder
    target: 不安障害
    pronunciation: fuan shōgai
    audioText: ふあんしょうがい
    english: an anxiety disorder
  deafness:
    label: Deafness
    target: 聴覚障害
    pronunciation: chōkaku shōgai
    english: a hearing impairment
  visual_impairment:
    label: Visual impairment
    target: 視覚障害
    pronunciation: shikaku shōgai
    audioText: しかくしょうがい
    english: a visual impairment
  hay_fever:
    label: Hay fever
    target: 花粉症
    pronunciation: kafunshō
    audioText: かふんしょう
    english: hay fever
  insect_sting_allergy:
    label: Insect sting allergy
    target: ハチなどの虫刺されのアレルギー
    pronunciation: hachi nado no mushisasare no arerugī
    audioText: ハチなどのむしさされのアレルギー
    english: an insect sting allergy
