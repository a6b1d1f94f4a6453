apple:
  target: りんご
  pronunciation: ringo
pear:
  target: 梨や洋梨
  pronunciation: nashi ya yōnashi
  audioText: なしやようなし
peach:
  target: 桃
  pronunciation: momo
  audioText: もも
apricot:
  target: あんずやアプリコット
  pronunciation: anzu ya apurikotto
cherry:
  target: さくらんぼ
  pronunciation: sakuranbo
plum:
  target: すももやプルーン
  pronunciation: sumomo ya purūn
strawberry:
  target: いちご
  pronunciation: ichigo
raspberry:
  target: ラズベリー
  pronunciation: razuberī
grape:
  target: ぶどう
  pronunciation: budō
orange:
  target: オレンジ
  pronunciation: orenji
lemon:
  target: レモン
  pronunciation: remon
grapefruit:
  target: グレープフルーツ
  pronunciation: gurēpufurūtsu
citrus_fruit:
  target: かんきつ類
  pronunciation: kankitsurui
  audioText: かんきつるい
banana:
  target: バナナ
  pronunciation: banana
kiwi:
  target: キウイフルーツ
  pronunciation: kiui furūtsu
mango:
  target: マンゴー
  pronunciation: mangō
pineapple:
  target: パイナップル
  pronunciation: painappuru
melon:
  target: メロン
  pronunciation: meron
watermelon:
  target: すいか
  pronunciation: suika
fig:
  target: いちじく
  pronunciation: ichijiku
raisin:
  target: レーズン
  pronunciation: rēzun
coconut:
  target: ココナッツ
  pronunciation: kokonattsu
avocado:
  target: アボカド
  pronunciation: abokado
tomato:
  target: トマト
  pronunciation: tomato
potato:
  target: じゃがいも
  pronunciation: jagaimo
carrot:
  target: にんじん
  pronunciation: ninjin
onion:
  target: 玉ねぎ
  pronunciation: tamanegi
  audioText: たまねぎ
garlic:
  target: にんにく
  pronunciation: ninniku
leek:
  target: リーキや長ねぎ
  pronunciation: rīki ya naganegi
  audioText: リーキやながねぎ
sweet_pepper:
  target: ピーマンやパプリカ
  pronunciation: pīman ya papurika
aubergine:
  target: なす
  pronunciation: nasu
courgette:
  target: ズッキーニ
  pronunciation: zukkīni
cucumber:
  target: きゅうり
  pronunciation: kyūri
lettuce:
  target: レタス
  pronunciation: retasu
spinach:
  target: ほうれん草
  pronunciation: hōrensō
  audioText: ほうれんそう
cabbage:
  target: キャベツ
  pronunciation: kyabetsu
broccoli:
  target: ブロッコリー
  pronunciation: burokkorī
asparagus:
  target: アスパラガス
  pronunciation: asuparagasu
beetroot:
  target: ビーツ
  pronunciation: bītsu
pumpkin:
  target: かぼちゃ
  pronunciation: kabocha
yam:
  target: 山芋や長芋
  pronunciation: yamaimo ya nagaimo
  audioText: やまいもや、ながいも
celery:
  target: セロリ
  pronunciation: serori
mushroom:
  target: きのこ
  pronunciation: kinoko
olive:
  target: オリーブ
  pronunciation: orību
seaweed:
  target: 海藻
  pronunciation: kaisō
  audioText: かいそう
pulses:
  target: 豆類
  pronunciation: mamerui
  audioText: まめるい
bean:
  target: 豆
  pronunciation: mame
  audioText: まめ
broad_bean:
  target: そら豆
  pronunciation: soramame
  audioText: そらまめ
pea:
  target: えんどう豆やグリーンピース
  pronunciation: endōmame ya gurīn pīsu
  audioText: えんどうまめやグリーンピース
chickpea:
  target: ひよこ豆
  pronunciation: hiyokomame
  audioText: ひよこまめ
lentil:
  target: レンズ豆
  pronunciation: renzumame
  audioText: れんずまめ
soy:
  target: 大豆
  pronunciation: daizu
soy_sauce:
  target: 醤油
  pronunciation: shōyu
  audioText: しょうゆ
lupin:
  target: ルピナス豆
  pronunciation: rupinasumame
  audioText: るぴなすまめ
peanuts:
  target: ピーナッツや落花生
  pronunciation: pīnattsu ya rakkasei
  audioText: ピーナッツやらっかせい
tree_nuts:
  target: ナッツ類
  pronunciation: nattsurui
almond:
  target: アーモンド
  pronunciation: āmondo
hazelnut:
  target: ヘーゼルナッツ
  pronunciation: hēzerunattsu
walnut:
  target: くるみ
  pronunciation: kurumi
cashew:
  target: カシューナッツ
  pronunciation: kashū nattsu
pistachio:
  target: ピスタチオ
  pronunciation: pisutachio
pecan:
  target: ピーカンナッツ
  pronunciation: pīkannattsu
brazil_nut:
  target: ブラジルナッツ
  pronunciation: burajiru nattsu
macadamia:
  target: マカダミアナッツ
  pronunciation: makadamianattsu
pine_nut:
  target: 松の実
  pronunciation: matsu no mi
  audioText: まつのみ
chestnut:
  target: 栗やマロン
  pronunciation: kuri ya maron
  audioText: くりやマロン
sesame:
  target: ごま
  pronunciation: goma
sunflower_seed:
  target: ひまわりの種
  pronunciation: himawari no tane
  audioText: ひまわりのたね
poppy_seed:
  target: けしの実
  pronunciation: keshi no mi
  audioText: けしのみ
mustard:
  target: からしやマスタード
  pronunciation: karashi ya masutādo
chilli:
  target: 唐辛子
  pronunciation: tōgarashi
  audioText: とうがらし
black_pepper:
  target: 黒こしょう
  pronunciation: kuro koshō
  audioText: くろこしょう
coriander:
  target: パクチーやコリアンダー
  pronunciation: pakuchī ya koriandā
parsley:
  target: パセリ
  pronunciation: paseri
cinnamon:
  target: シナモン
  pronunciation: shinamon
ginger:
  target: 生姜
  pronunciation: shōga
  audioText: しょうが
salt:
  target: 塩
  pronunciation: shio
  audioText: しお
sugar:
  target: 砂糖
  pronunciation: satō
  audioText: さとう
gluten:
  target: グルテン
  pronunciation: guruten
wheat:
  target: 小麦
  pronunciation: komugi
barley:
  target: 大麦
  pronunciation: ōmugi
  audioText: おおむぎ
rye:
  target: ライ麦
  pronunciation: raimugi
  audioText: らいむぎ
oats:
  target: オーツ麦
  pronunciation: ōtsu mugi
  audioText: オーツむぎ
buckwheat:
  target: そば
  pronunciation: soba
maize:
  target: とうもろこし
  pronunciation: tōmorokoshi
rice:
  target: 米
  pronunciation: kome
  audioText: こめ
bread:
  target: パン
  pronunciation: pan
yeast:
  target: 酵母やイースト
  pronunciation: kōbo ya īsuto
  audioText: こうぼやイースト
meat:
  target: 肉
  pronunciation: niku
  audioText: にく
pork:
  target: 豚肉
  pronunciation: butaniku
ham:
  target: ハム
  pronunciation: hamu
bacon:
  target: ベーコン
  pronunciation: bēkon
lard:
  target: ラード
  pronunciation: rādo
beef:
  target: 牛肉
  pronunciation: gyūniku
  audioText: ぎゅうにく
veal:
  target: 子牛肉
  pronunciation: koushiniku
  audioText: コウシニク
lamb:
  target: ラムなどの羊肉
  pronunciation: ramu nado no yōniku
  audioText: ラムなどのようにく
chicken:
  target: 鶏肉
  pronunciation: toriniku
  audioText: とりにく
duck:
  target: 鴨やアヒルの肉
  pronunciation: kamo ya ahiru no niku
  audioText: カモやアヒルのにく
horse_meat:
  target: 馬肉
  pronunciation: baniku
  audioText: ばにく
offal:
  target: レバーやホルモンなどの内臓肉
  pronunciation: rebā ya horumon nado no naizōniku
  audioText: レバーやホルモンなどのないぞうにく
gelatine:
  target: ゼラチン
  pronunciation: zerachin
fish:
  target: 魚
  pronunciation: sakana
  audioText: さかな
salmon:
  target: 鮭やサーモン
  pronunciation: sake ya sāmon
  audioText: さけやサーモン
tuna:
  target: まぐろやツナ
  pronunciation: maguro ya tsuna
cod:
  target: タラ
  pronunciation: tara
mackerel:
  target: さば
  pronunciation: saba
anchovy:
  target: アンチョビやカタクチイワシ
  pronunciation: anchobi ya katakuchi iwashi
fish_roe:
  target: いくらやたらこなどの魚卵
  pronunciation: ikura ya tarako nado no gyoran
  audioText: イクラやタラコなどのぎょらん
shellfish:
  target: 甲殻類、貝類、いか、たこ
  pronunciation: kōkakurui, kairui, ika, tako
prawn:
  target: えび
  pronunciation: ebi
crab:
  target: かに
  pronunciation: kani
lobster:
  target: ロブスターや伊勢えび
  pronunciation: robusutā ya ise ebi
mussel:
  target: ムール貝
  pronunciation: mūrugai
  audioText: ムールガイ
clam:
  target: あさりやハマグリ
  pronunciation: asari ya hamaguri
oyster:
  target: 牡蠣
  pronunciation: kaki
  audioText: かき
squid:
  target: いか
  pronunciation: ika
octopus:
  target: たこ
  pronunciation: tako
milk:
  target: 牛乳
  pronunciation: gyūnyū
  audioText: ぎゅうにゅう
cheese:
  target: チーズ
  pronunciation: chīzu
butter:
  target: バター
  pronunciation: batā
cream:
  target: 生クリーム
  pronunciation: namakurīmu
  audioText: なまくりーむ
yoghurt:
  target: ヨーグルト
  pronunciation: yōguruto
egg:
  target: 卵
  pronunciation: tamago
mayonnaise:
  target: マヨネーズ
  pronunciation: mayonēzu
honey:
  target: 蜂蜜
  pronunciation: hachimitsu
  audioText: ハチミツ
chocolate:
  target: チョコレート
  pronunciation: chokorēto
vinegar:
  target: 酢
  pronunciation: su
  audioText: す
sulphites:
  target: 亜硫酸塩
  pronunciation: aryūsan’en
  audioText: ありゅうさんえん
msg:
  target: グルタミン酸ナトリウムなどのうま味調味料
  pronunciation: gurutaminsan natoriumu nado no umami chōmiryō
  audioText: ぐるたみんさんナトリウムなどの、うまみちょうみりょう
still_water:
  target: 炭酸なしの水
  pronunciation: tansan nashi no mizu
  audioText: たんさんなしのみず
sparkling_water:
  target: 炭酸水
  pronunciation: tansansui
  audioText: たんさんすい
coffee:
  target: コーヒー
  pronunciation: kōhī
tea:
  target: 紅茶
  pronunciation: kōcha
  audioText: こうちゃ
herbal_tea:
  target: ハーブティー
  pronunciation: hābu tī
hot_chocolate:
  target: ココア
  pronunciation: kokoa
orange_juice:
  target: オレンジジュース
  pronunciation: orenji jūsu
apple_juice:
  target: りんごジュース
  pronunciation: ringo jūsu
cola:
  target: コーラ
  pronunciation: kōra
beer:
  target: ビール
  pronunciation: bīru
red_wine:
  target: 赤ワイン
  pronunciation: akawain
  audioText: あかわいん
white_wine:
  target: 白ワイン
  pronunciation: shiro wain
  audioText: しろワイン
head:
  target: 頭
  pronunciation: atama
  audioText: あたま
face:
  target: 顔
  pronunciation: kao
  audioText: かお
eye:
  target: 目
  pronunciation: me
  audioText: め
ear:
  target: 耳
  pronunciation: mimi
  audioText: みみ
nose:
  target: 鼻
  pronunciation: hana
  audioText: ハナ
mouth:
  target: 口
  pronunciation: kuchi
  audioText: くち
lip:
  target: 唇
  pronunciation: kuchibiru
  audioText: くちびる
tongue:
  target: 舌
  pronunciation: shita
  audioText: した
tooth:
  target: 歯
  pronunciation: ha
  audioText: ハ
throat:
  target: 喉
  pronunciation: nodo
  audioText: のど
neck:
  target: 首
  pronunciation: kubi
  audioText: くび
shoulder:
  target: 肩
  pronunciation: kata
  audioText: かた
arm:
  target: 腕
  pronunciation: ude
  audioText: うで
elbow:
  target: ひじ
  pronunciation: hiji
wrist:
  target: 手首
  pronunciation: tekubi
  audioText: てくび
hand:
  target: 手
  pronunciation: te
  audioText: て
finger:
  target: 手の指
  pronunciation: te no yubi
  audioText: てのゆび
chest:
  target: 胸
  pronunciation: mune
  audioText: むね
breast:
  target: 乳房
  pronunciation: nyūbō
  audioText: にゅうぼう
rib:
  target: 肋骨
  pronunciation: rokkotsu
  audioText: ろっこつ
back:
  target: 背中
  pronunciation: senaka
  audioText: せなか
stomach:
  target: おなか
  pronunciation: onaka
hip:
  target: 股関節
  pronunciation: kokansetsu
  audioText: こかんせつ
leg:
  target: 脚
  pronunciation: ashi
  audioText: あし
knee:
  target: ひざ
  pronunciation: hiza
ankle:
  target: 足首
  pronunciation: ashikubi
  audioText: あしくび
foot:
  target: 足
  pronunciation: ashi
  audioText: あし
toe:
  target: 足の指
  pronunciation: ashi no yubi
  audioText: あしのゆび
skin:
  target: 皮膚
  pronunciation: hifu
  audioText: ひふ
heart:
  target: 心臓
  pronunciation: shinzō
  audioText: しんぞう
lung:
  target: 肺
  pronunciation: hai
  audioText: ハイ
kidney:
  target: 腎臓
  pronunciation: jinzō
  audioText: じんぞう
liver:
  target: 肝臓
  pronunciation: kanzō
  audioText: かんぞう
bladder:
  target: 膀胱
  pronunciation: bōkō
  audioText: ぼうこう
genitals:
  target: 陰部
  pronunciation: inbu
  audioText: いんぶ
blood:
  target: 血液
  pronunciation: ketsueki
  audioText: けつえき
headache:
  target: 頭痛
  pronunciation: zutsū
  audioText: ずつう
fever:
  target: 熱
  pronunciation: netsu
  audioText: ねつ
cough:
  target: 咳
  pronunciation: seki
  audioText: せき
common_cold:
  target: 風邪
  pronunciation: kaze
  audioText: かぜ
flu:
  target: インフルエンザ
  pronunciation: infuruenza
sore_throat:
  target: 喉の痛み
  pronunciation: nodo no itami
  audioText: のどのいたみ
blocked_nose:
  target: 鼻づまり
  pronunciation: hanazumari
  audioText: ハナヅマリ
earache:
  target: 耳の痛み
  pronunciation: mimi no itami
  audioText: みみのいたみ
toothache:
  target: 歯の痛み
  pronunciation: ha no itami
  audioText: ハのいたみ
stomach_ache:
  target: 腹痛
  pronunciation: fukutsū
  audioText: ふくつう
back_pain:
  target: 腰痛
  pronunciation: yōtsū
  audioText: ようつう
period_pain:
  target: 生理痛
  pronunciation: seiritsū
  audioText: せいりつう
nausea:
  target: 吐き気
  pronunciation: hakike
  audioText: ハキケ
vomiting:
  target: 嘔吐
  pronunciation: ōto
  audioText: おうと
diarrhoea:
  target: 下痢
  pronunciation: geri
  audioText: げり
constipation:
  target: 便秘
  pronunciation: benpi
  audioText: べんぴ
heartburn:
  target: 胸やけ
  pronunciation: muneyake
  audioText: むねやけ
dizziness:
  target: めまい
  pronunciation: memai
rash:
  target: 発疹
  pronunciation: hosshin
  audioText: ほっしん
itching:
  target: かゆみ
  pronunciation: kayumi
swelling:
  target: 腫れ
  pronunciation: hare
  audioText: ハレ
sunburn:
  target: 日焼け
  pronunciation: hiyake
  audioText: ひやけ
blister:
  target: 水ぶくれ
  pronunciation: mizubukure
  audioText: みずぶくれ
insect_bite:
  target: 虫刺され
  pronunciation: mushisasare
  audioText: むしさされ
travel_sickness:
  target: 乗り物酔い
  pronunciation: norimonoyoi
  audioText: のりものよい
insomnia:
  target: 不眠
  pronunciation: fumin
  audioText: ふみん
cystitis:
  target: 膀胱炎
  pronunciation: bōkōen
  audioText: ぼうこうえん
thrush:
  target: カンジダ症
  pronunciation: kanjidashō
  audioText: カンジダしょう
type_1_diabetes:
  target: 一型糖尿病
  pronunciation: ichigata tōnyōbyō
  audioText: いちがたとうにょうびょう
type_2_diabetes:
  target: 二型糖尿病
  pronunciation: nigata tōnyōbyō
  audioText: にがたとうにょうびょう
epilepsy:
  target: てんかん
  pronunciation: tenkan
asthma:
  target: ぜんそく
  pronunciation: zensoku
copd:
  target: 慢性閉塞性肺疾患
  pronunciation: mansei heisokusei hai shikkan
  audioText: まんせいヘイソクせいハイしっかん
sleep_apnoea:
  target: 睡眠時無呼吸症候群
  pronunciation: suiminji mukokyū shōkōgun
  audioText: すいみんじむこきゅうしょうこうぐん
pregnancy:
  target: 妊娠中
  pronunciation: ninshinchū
  audioText: にんしんちゅう
breastfeeding:
  target: 授乳中
  pronunciation: junyūchū
  audioText: じゅにゅうちゅう
pacemaker:
  target: ペースメーカー
  pronunciation: pēsumēkā
high_blood_pressure:
  target: 高血圧
  pronunciation: kōketsuatsu
  audioText: こうけつあつ
low_blood_pressure:
  target: 低血圧
  pronunciation: teiketsuatsu
  audioText: ていけつあつ
heart_disease:
  target: 心臓病
  pronunciation: shinzōbyō
  audioText: しんぞうびょう
atrial_fibrillation:
  target: 心房細動
  pronunciation: shinbō saidō
  audioText: しんぼうさいどう
previous_heart_attack:
  target: 心筋梗塞の既往
  pronunciation: shinkinkōsoku no kiō
  audioText: しんきんこうそくのきおう
previous_stroke:
  target: 脳卒中の既往
  pronunciation: nōsotchū no kiō
  audioText: のうそっちゅうのきおう
thrombosis:
  target: 血栓症
  pronunciation: kessenshō
  audioText: けっせんしょう
haemophilia:
  target: 血友病
  pronunciation: ketsuyūbyō
  audioText: けつゆうびょう
anaemia:
  target: 貧血
  pronunciation: hinketsu
  audioText: ひんけつ
sickle_cell_disease:
  target: 鎌状赤血球症
  pronunciation: kamajō sekkekkyūshō
  audioText: かまじょうせっけっきゅうしょう
kidney_disease:
  target: 腎臓病
  pronunciation: jinzōbyō
  audioText: じんぞうびょう
liver_disease:
  target: 肝臓病
  pronunciation: kanzōbyō
  audioText: かんぞうびょう
hypothyroidism:
  target: 甲状腺機能低下症
  pronunciation: kōjōsen kinō teikashō
  audioText: こうじょうせんきのうていかしょう
adrenal_insufficiency:
  target: 副腎不全
  pronunciation: fukujin fuzen
  audioText: ふくじんふぜん
cancer:
  target: がん
  pronunciation: gan
organ_transplant:
  target: 臓器移植歴
  pronunciation: zōki ishokureki
  audioText: ぞうきいしょくれき
weakened_immune_system:
  target: 免疫機能の低下
  pronunciation: men’eki kinō no teika
  audioText: めんえききのうのていか
hiv:
  target: HIV感染症
  pronunciation: eichiaibui kansenshō
  audioText: エイチアイブイかんせんしょう
crohns_disease:
  target: クローン病
  pronunciation: kurōnbyō
  audioText: クローンびょう
ulcerative_colitis:
  target: 潰瘍性大腸炎
  pronunciation: kaiyōsei daichōen
  audioText: かいようせいだいちょうえん
stoma:
  target: ストーマ
  pronunciation: sutōma
arthritis:
  target: 関節炎
  pronunciation: kansetsuen
  audioText: かんせつえん
migraine:
  target: 片頭痛
  pronunciation: henzutsū
  audioText: ヘンズツウ
multiple_sclerosis:
  target: 多発性硬化症
  pronunciation: tahatsusei kōkashō
  audioText: タハツせいこうかしょう
parkinsons_disease:
  target: パーキンソン病
  pronunciation: pākinsonbyō
  audioText: パーキンソンびょう
dementia:
  target: 認知症
  pronunciation: ninchishō
  audioText: にんちしょう
autism:
  target: 自閉症
  pronunciation: jiheishō
  audioText: ジヘイショウ
depression:
  target: うつ病
  pronunciation: utsubyō
  audioText: うつびょう
anxiety_disorder:
  target: 不安障害
  pronunciation: fuan shōgai
  audioText: ふあんしょうがい
deafness:
  target: 聴覚障害
  pronunciation: chōkaku shōgai
visual_impairment:
  target: 視覚障害
  pronunciation: shikaku shōgai
  audioText: しかくしょうがい
hay_fever:
  target: 花粉症
  pronunciation: kafunshō
  audioText: かふんしょう
insect_sting_allergy:
  target: ハチなどの虫刺されのアレルギー
  pronunciation: hachi nado no mushisasare no arerugī
  audioText: ハチなどのむしさされのアレルギー
ibuprofen:
  target: イブプロフェン
  pronunciation: ibupurofen
paracetamol:
  target: アセトアミノフェン
  pronunciation: asetoaminofen
aspirin:
  target: アスピリン
  pronunciation: asupirin
naproxen:
  target: ナプロキセン
  pronunciation: napurokisen
diclofenac:
  target: ジクロフェナク
  pronunciation: jikurofenaku
metamizole:
  target: スルピリン
  pronunciation: surupirin
nsaids:
  target: 非ステロイド性抗炎症薬
  pronunciation: hisuteroidosei kōenshōyaku
  audioText: ひステロイドせいこうえんしょうやく
codeine:
  target: コデイン
  pronunciation: kodein
morphine:
  target: モルヒネ
  pronunciation: moruhine
tramadol:
  target: トラマドール
  pronunciation: toramadōru
opioids:
  target: オピオイド
  pronunciation: opioido
antibiotics:
  target: 抗生物質
  pronunciation: kōsei busshitsu
  audioText: こうせいぶっしつ
penicillin:
  target: ペニシリン
  pronunciation: penishirin
amoxicillin:
  target: アモキシシリン
  pronunciation: amokishishirin
cephalosporins:
  target: セフェム系抗生物質
  pronunciation: sefemukei kōsei busshitsu
  audioText: セフェムけいこうせいぶっしつ
sulfonamides:
  target: サルファ剤
  pronunciation: sarufazai
  audioText: さるふぁざい
antihistamines:
  target: 抗ヒスタミン薬
  pronunciation: kōhisutamin’yaku
  audioText: こうヒスタミンやく
cetirizine:
  target: セチリジン
  pronunciation: sechirijin
loratadine:
  target: ロラタジン
  pronunciation: roratajin
adrenaline_auto_injector:
  target: アドレナリン自己注射薬
  pronunciation: adorenarin jiko chūshayaku
  audioText: アドレナリンじこちゅうしゃやく
salbutamol:
  target: サルブタモール
  pronunciation: sarubutamōru
steroid_inhaler:
  target: 吸入ステロイド薬
  pronunciation: kyūnyū suteroidoyaku
  audioText: きゅうにゅうステロイドやく
prednisolone:
  target: プレドニゾロン
  pronunciation: puredonizoron
hydrocortisone:
  target: ヒドロコルチゾン
  pronunciation: hidorokoruchizon
insulin:
  target: インスリン
  pronunciation: insurin
metformin:
  target: メトホルミン
  pronunciation: metohorumin
glucagon:
  target: グルカゴン
  pronunciation: gurukagon
semaglutide:
  target: セマグルチド
  pronunciation: semaguruchido
anticoagulants:
  target: 抗凝固薬
  pronunciation: kōgyōkoyaku
  audioText: こうぎょうこやく
warfarin:
  target: ワルファリン
  pronunciation: warufarin
apixaban:
  target: アピキサバン
  pronunciation: apikisaban
rivaroxaban:
  target: リバーロキサバン
  pronunciation: ribārokisaban
clopidogrel:
  target: クロピドグレル
  pronunciation: kuropidogureru
beta_blockers:
  target: ベータ遮断薬
  pronunciation: bēta shadan’yaku
  audioText: ベータしゃだんやく
ace_inhibitors:
  target: ACE阻害薬
  pronunciation: ēsu sogaiyaku
  audioText: エースそがいやく
amlodipine:
  target: アムロジピン
  pronunciation: amurojipin
diuretics:
  target: 利尿薬
  pronunciation: rinyōyaku
  audioText: りにょうやく
statins:
  target: スタチン
  pronunciation: sutachin
glyceryl_trinitrate:
  target: ニトログリセリン
  pronunciation: nitoroguriserin
levothyroxine:
  target: レボチロキシン
  pronunciation: rebochirokishin
omeprazole:
  target: オメプラゾール
  pronunciation: omepurazōru
antacids:
  target: 制酸薬
  pronunciation: seisan’yaku
  audioText: せいさんやく
loperamide:
  target: ロペラミド
  pronunciation: roperamido
laxatives:
  target: 便秘薬
  pronunciation: benpiyaku
  audioText: べんぴやく
oral_rehydration_salts:
  target: 経口補水液
  pronunciation: keikō hosuieki
  audioText: けいこうほすいえき
antidepressants:
  target: 抗うつ薬
  pronunciation: kōutsuyaku
  audioText: こううつやく
sertraline:
  target: セルトラリン
  pronunciation: serutorarin
lithium:
  target: 炭酸リチウム
  pronunciation: tansan richiumu
  audioText: たんさんリチウム
levetiracetam:
  target: レベチラセタム
  pronunciation: rebechirasetamu
lamotrigine:
  target: ラモトリギン
  pronunciation: ramotorigin
valproate:
  target: バルプロ酸
  pronunciation: barupurosan
  audioText: バルプロさん
methylphenidate:
  target: メチルフェニデート
  pronunciation: mechirufenidēto
immunosuppressants:
  target: 免疫抑制薬
  pronunciation: men’eki yokuseiyaku
  audioText: めんえきよくせいやく
contraceptive_pill:
  target: 経口避妊薬
  pronunciation: keikō hinin’yaku
  audioText: けいこうひにんやく
local_anaesthetics:
  target: 局所麻酔薬
  pronunciation: kyokusho masuiyaku
  audioText: きょくしょますいやく
general_anaesthetics:
  target: 全身麻酔薬
  pronunciation: zenshin masuiyaku
  audioText: ぜんしんますいやく
latex:
  target: ラテックス
  pronunciation: ratekkusu
iodinated_contrast:
  target: ヨード造影剤
  pronunciation: yōdo zōeizai
  audioText: ヨードぞうえいざい
plasters:
  target: ばんそうこう
  pronunciation: bansōkō
bandage:
  target: 包帯
  pronunciation: hōtai
  audioText: ほうたい
antiseptic:
  target: 消毒液
  pronunciation: shōdokueki
  audioText: しょうどくえき
thermometer:
  target: 体温計
  pronunciation: taionkei
  audioText: たいおんけい
nappies:
  target: おむつ
  pronunciation: omutsu
baby_wipes:
  target: おしりふき
  pronunciation: oshirifuki
baby_formula:
  target: 粉ミルク
  pronunciation: konamiruku
  audioText: こなみるく
dummy:
  target: おしゃぶり
  pronunciation: oshaburi
tampons:
  target: タンポン
  pronunciation: tanpon
sanitary_towels:
  target: 生理用ナプキン
  pronunciation: seiriyō napukin
  audioText: せいりようナプキン
condoms:
  target: コンドーム
  pronunciation: kondōmu
pregnancy_test:
  target: 妊娠検査薬
  pronunciation: ninshin kensayaku
  audioText: にんしんけんさやく
sun_cream:
  target: 日焼け止め
  pronunciation: hiyakedome
  audioText: ひやけどめ
insect_repellent:
  target: 虫よけ
  pronunciation: mushiyoke
  audioText: むしよけ
toothbrush:
  target: 歯ブラシ
  pronunciation: haburashi
  audioText: ハブラシ
toothpaste:
  target: 歯磨き粉
  pronunciation: hamigakiko
  audioText: ハミガキコ
soap:
  target: 石けん
  pronunciation: sekken
  audioText: せっけん
shampoo:
  target: シャンプー
  pronunciation: shanpū
deodorant:
  target: 制汗剤
  pronunciation: seikanzai
  audioText: せいかんざい
razor:
  target: かみそり
  pronunciation: kamisori
tissues:
  target: ティッシュ
  pronunciation: tisshu
toilet_paper:
  target: トイレットペーパー
  pronunciation: toirettopēpā
contact_lens_solution:
  target: コンタクトの洗浄液
  pronunciation: kontakuto no senjōeki
  audioText: コンタクトのせんじょうえき
eye_drops:
  target: 目薬
  pronunciation: megusuri
  audioText: めぐすり
earplugs:
  target: 耳栓
  pronunciation: mimisen
  audioText: みみせん
hand_sanitiser:
  target: 手の消毒液
  pronunciation: te no shōdokueki
  audioText: てのしょうどくえき
face_mask:
  target: マスク
  pronunciation: masuku
t_shirt:
  target: Tシャツ
  pronunciation: tīshatsu
  audioText: ティーシャツ
shirt:
  target: シャツ
  pronunciation: shatsu
jumper:
  target: セーター
  pronunciation: sētā
jacket:
  target: ジャケット
  pronunciation: jaketto
coat:
  target: コート
  pronunciation: kōto
raincoat:
  target: レインコート
  pronunciation: reinkōto
trousers:
  target: ズボン
  pronunciation: zubon
jeans:
  target: ジーンズ
  pronunciation: jīnzu
shorts:
  target: ショートパンツ
  pronunciation: shōto pantsu
skirt:
  target: スカート
  pronunciation: sukāto
dress:
  target: ワンピース
  pronunciation: wanpīsu
underwear:
  target: 下着
  pronunciation: shitagi
  audioText: したぎ
bra:
  target: ブラジャー
  pronunciation: burajā
socks:
  target: 靴下
  pronunciation: kutsushita
  audioText: くつした
shoes:
  target: 靴
  pronunciation: kutsu
  audioText: くつ
trainers:
  target: スニーカー
  pronunciation: sunīkā
sandals:
  target: サンダル
  pronunciation: sandaru
boots:
  target: ブーツ
  pronunciation: būtsu
swimsuit:
  target: 水着
  pronunciation: mizugi
  audioText: みずぎ
hat:
  target: 帽子
  pronunciation: bōshi
  audioText: ぼうし
scarf:
  target: マフラー
  pronunciation: mafurā
gloves:
  target: 手袋
  pronunciation: tebukuro
  audioText: てぶくろ
belt:
  target: ベルト
  pronunciation: beruto
black:
  target: 黒
  pronunciation: kuro
  audioText: くろ
white:
  target: 白
  pronunciation: shiro
  audioText: しろ
grey:
  target: グレー
  pronunciation: gurē
red:
  target: 赤
  pronunciation: aka
  audioText: あか
blue:
  target: 青
  pronunciation: ao
  audioText: あお
green:
  target: 緑
  pronunciation: midori
  audioText: みどり
yellow:
  target: 黄色
  pronunciation: kiiro
  audioText: きいろ
orange_colour:
  target: オレンジ色
  pronunciation: orenjiiro
  audioText: オレンジいろ
pink:
  target: ピンク
  pronunciation: pinku
purple:
  target: 紫
  pronunciation: murasaki
  audioText: むらさき
brown:
  target: 茶色
  pronunciation: chairo
  audioText: ちゃいろ
beige:
  target: ベージュ
  pronunciation: bēju
passport:
  target: パスポート
  pronunciation: pasupōto
identity_card:
  target: 身分証明書
  pronunciation: mibun shōmeisho
  audioText: みぶんしょうめいしょ
driving_licence:
  target: 運転免許証
  pronunciation: unten menkyoshō
  audioText: うんてんめんきょしょう
wallet:
  target: 財布
  pronunciation: saifu
  audioText: さいふ
bank_card:
  target: 銀行のカード
  pronunciation: ginkō no kādo
  audioText: ぎんこうのカード
cash:
  target: 現金
  pronunciation: genkin
  audioText: げんきん
phone:
  target: 携帯電話
  pronunciation: keitai denwa
  audioText: けいたいでんわ
charger:
  target: 充電器
  pronunciation: jūdenki
  audioText: じゅうでんき
power_bank:
  target: モバイルバッテリー
  pronunciation: mobairu batterī
plug_adapter:
  target: 変換プラグ
  pronunciation: henkan puragu
  audioText: ヘンカンプラグ
laptop:
  target: ノートパソコン
  pronunciation: nōto pasokon
tablet_computer:
  target: タブレット
  pronunciation: taburetto
camera:
  target: カメラ
  pronunciation: kamera
headphones:
  target: ヘッドホン
  pronunciation: heddohon
handbag:
  target: ハンドバッグ
  pronunciation: handobaggu
rucksack:
  target: リュック
  pronunciation: ryukku
suitcase:
  target: スーツケース
  pronunciation: sūtsukēsu
keys:
  target: 鍵
  pronunciation: kagi
  audioText: かぎ
ticket:
  target: チケット
  pronunciation: chiketto
glasses:
  target: 眼鏡
  pronunciation: megane
  audioText: めがね
sunglasses:
  target: サングラス
  pronunciation: sangurasu
watch:
  target: 腕時計
  pronunciation: udedokei
  audioText: うでどけい
ring:
  target: 指輪
  pronunciation: yubiwa
  audioText: ゆびわ
umbrella:
  target: 傘
  pronunciation: kasa
  audioText: かさ
pushchair:
  target: ベビーカー
  pronunciation: bebīkā
wheelchair:
  target: 車椅子
  pronunciation: kurumaisu
  audioText: くるまいす
walking_stick:
  target: 杖
  pronunciation: tsue
  audioText: つえ
hearing_aid:
  target: 補聴器
  pronunciation: hochōki
  audioText: ほちょうき
bicycle:
  target: 自転車
  pronunciation: jitensha
  audioText: じてんしゃ
car:
  target: 車
  pronunciation: kuruma
  audioText: くるま
petrol:
  target: ガソリン
  pronunciation: gasorin
diesel:
  target: 軽油
  pronunciation: keiyu
  audioText: けいゆ
engine:
  target: エンジン
  pronunciation: enjin
engine_oil:
  target: エンジンオイル
  pronunciation: enjin oiru
coolant:
  target: 冷却水
  pronunciation: reikyakusui
  audioText: れいきゃくすい
car_battery:
  target: バッテリー
  pronunciation: batterī
tyre:
  target: タイヤ
  pronunciation: taiya
spare_wheel:
  target: スペアタイヤ
  pronunciation: supea taiya
brakes:
  target: ブレーキ
  pronunciation: burēki
clutch:
  target: クラッチ
  pronunciation: kuratchi
gearbox:
  target: トランスミッション
  pronunciation: toransumisshon
steering_wheel:
  target: ハンドル
  pronunciation: handoru
headlight:
  target: ヘッドライト
  pronunciation: heddoraito
indicator:
  target: ウインカー
  pronunciation: uinkā
windscreen:
  target: フロントガラス
  pronunciation: furonto garasu
windscreen_wipers:
  target: ワイパー
  pronunciation: waipā
wing_mirror:
  target: ドアミラー
  pronunciation: doa mirā
bumper:
  target: バンパー
  pronunciation: banpā
bonnet:
  target: ボンネット
  pronunciation: bonnetto
car_boot:
  target: トランク
  pronunciation: toranku
seat_belt:
  target: シートベルト
  pronunciation: shītoberuto
number_plate:
  target: ナンバープレート
  pronunciation: nanbā purēto
snow_chains:
  target: タイヤチェーン
  pronunciation: taiya chēn
door:
  target: ドア
  pronunciation: doa
lock:
  target: ドアの鍵
  pronunciation: doa no kagi
  audioText: ドアのかぎ
window:
  target: 窓
  pronunciation: mado
  audioText: まど
light:
  target: 照明
  pronunciation: shōmei
  audioText: しょうめい
socket:
  target: コンセント
  pronunciation: konsento
heating:
  target: 暖房
  pronunciation: danbō
  audioText: だんぼう
air_conditioning:
  target: エアコン
  pronunciation: eakon
fan:
  target: 扇風機
  pronunciation: senpūki
  audioText: せんぷうき
shower:
  target: シャワー
  pronunciation: shawā
tap:
  target: 蛇口
  pronunciation: jaguchi
  audioText: じゃぐち
sink:
  target: 流し台
  pronunciation: nagashidai
  audioText: ながしだい
toilet:
  target: トイレ
  pronunciation: toire
fridge:
  target: 冷蔵庫
  pronunciation: reizōko
  audioText: れいぞうこ
cooker:
  target: コンロ
  pronunciation: konro
oven:
  target: オーブン
  pronunciation: ōbun
microwave:
  target: 電子レンジ
  pronunciation: denshi renji
  audioText: でんしレンジ
kettle:
  target: 電気ケトル
  pronunciation: denki ketoru
  audioText: でんきケトル
dishwasher:
  target: 食洗機
  pronunciation: shokusenki
  audioText: しょくせんき
washing_machine:
  target: 洗濯機
  pronunciation: sentakuki
  audioText: せんたくき
iron:
  target: アイロン
  pronunciation: airon
hairdryer:
  target: ドライヤー
  pronunciation: doraiyā
television:
  target: テレビ
  pronunciation: terebi
safe:
  target: 金庫
  pronunciation: kinko
  audioText: きんこ
towel:
  target: タオル
  pronunciation: taoru
pillow:
  target: 枕
  pronunciation: makura
  audioText: まくら
blanket:
  target: 毛布
  pronunciation: mōfu
  audioText: もうふ
bed_sheet:
  target: シーツ
  pronunciation: shītsu
rubbish_bin:
  target: ごみ箱
  pronunciation: gomibako
  audioText: ごみばこ
cash_machine:
  target: ATM
  pronunciation: ētīemu
  audioText: エーティーエム
bank:
  target: 銀行
  pronunciation: ginkō
  audioText: ぎんこう
pharmacy:
  target: 薬局
  pronunciation: yakkyoku
  audioText: やっきょく
hospital:
  target: 病院
  pronunciation: byōin
  audioText: びょういん
police_station:
  target: 警察署
  pronunciation: keisatsusho
  audioText: けいさつしょ
post_office:
  target: 郵便局
  pronunciation: yūbinkyoku
  audioText: ゆうびんきょく
supermarket:
  target: スーパー
  pronunciation: sūpā
bakery:
  target: パン屋
  pronunciation: pan’ya
  audioText: パンや
market:
  target: 市場
  pronunciation: ichiba
  audioText: いちば
railway_station:
  target: 駅
  pronunciation: eki
  audioText: えき
metro_station:
  target: 地下鉄の駅
  pronunciation: chikatetsu no eki
  audioText: ちかてつのえき
bus_stop:
  target: バス停
  pronunciation: basutei
  audioText: ばすてい
taxi_rank:
  target: タクシー乗り場
  pronunciation: takushī noriba
  audioText: タクシーのりば
petrol_station:
  target: ガソリンスタンド
  pronunciation: gasorin sutando
car_park:
  target: 駐車場
  pronunciation: chūshajō
  audioText: ちゅうしゃじょう
tourist_office:
  target: 観光案内所
  pronunciation: kankō annaijo
  audioText: かんこうあんないじょ
public_toilet:
  target: 公衆トイレ
  pronunciation: kōshū toire
  audioText: こうしゅうトイレ
launderette:
  target: コインランドリー
  pronunciation: koin randorī
hairdresser:
  target: 美容院
  pronunciation: biyōin
  audioText: びよういん
playground:
  target: 子どもの遊び場
  pronunciation: kodomo no asobiba
  audioText: こどものあそびば
beach:
  target: ビーチ
  pronunciation: bīchi
town_centre:
  target: 街の中心部
  pronunciation: machi no chūshinbu
  audioText: まちのちゅうしんぶ
fruit:
  target: 果物
  pronunciation: kudamono
  audioText: くだもの
vegetables:
  target: 野菜
  pronunciation: yasai
ice_cream:
  target: アイスクリーム
  pronunciation: aisukurīmu
pasta:
  target: パスタ
  pronunciation: pasuta
biscuit:
  target: クッキーやビスケット
  pronunciation: kukkī ya bisuketto
crisps:
  target: ポテトチップス
  pronunciation: poteto chippusu
olive_oil:
  target: オリーブオイル
  pronunciation: orību oiru
jam:
  target: ジャム
  pronunciation: jamu
tofu:
  target: 豆腐
  pronunciation: tōfu
fish_stock:
  target: かつおや煮干しなどの魚のだし
  pronunciation: katsuo ya niboshi nado no sakana no dashi
  audioText: カツオやにぼしなどの、さかなのだし
meat_stock:
  target: 鶏がらや豚骨などの肉のだし
  pronunciation: torigara ya tonkotsu nado no niku no dashi
  audioText: とりがらやとんこつなどの肉のだし
ice_cubes:
  target: 氷
  pronunciation: kōri
  audioText: こおり
thumb:
  target: 親指
  pronunciation: oyayubi
shortness_of_breath:
  target: 息切れ
  pronunciation: ikigire
palpitations:
  target: 動悸
  pronunciation: dōki
  audioText: どうき
nosebleed:
  target: 鼻血
  pronunciation: hanaji
  audioText: はなぢ
conjunctivitis:
  target: 結膜炎
  pronunciation: ketsumakuen
cough_syrup:
  target: 咳止めシロップ
  pronunciation: sekidome shiroppu
  audioText: せきどめシロップ
shower_gel:
  target: ボディソープ
  pronunciation: bodi sōpu
after_sun:
  target: 日焼け後のローション
  pronunciation: hiyakego no rōshon
  audioText: ひやけごのローション
lip_balm:
  target: リップクリーム
  pronunciation: rippu kurīmu
tweezers:
  target: ピンセット
  pronunciation: pinsetto
comb:
  target: くし
  pronunciation: kushi
baby_bottle:
  target: 哺乳瓶
  pronunciation: honyūbin
  audioText: ほにゅうびん
laundry_detergent:
  target: 洗濯用洗剤
  pronunciation: sentakuyō senzai
incontinence_pads:
  target: 尿とりパッド
  pronunciation: nyōtori paddo
  audioText: にょうとりパッド
contact_lenses:
  target: コンタクトレンズ
  pronunciation: kontakuto renzu
helmet:
  target: ヘルメット
  pronunciation: herumetto
ski_boots:
  target: スキーブーツ
  pronunciation: sukī būtsu
car_key:
  target: 車の鍵
  pronunciation: kuruma no kagi
water_bottle:
  target: 水筒
  pronunciation: suitō
pen:
  target: ペン
  pronunciation: pen
crutches:
  target: 松葉杖
  pronunciation: matsubazue
  audioText: まつばづえ
skis:
  target: スキー板
  pronunciation: sukī ita
  audioText: スキーいた
tent:
  target: テント
  pronunciation: tento
gas_canister:
  target: ガス缶
  pronunciation: gasukan
padlock:
  target: 南京錠
  pronunciation: nankinjō
  audioText: なんきんじょう
soft_toy:
  target: ぬいぐるみ
  pronunciation: nuigurumi
warning_light:
  target: 警告灯
  pronunciation: keikokutō
  audioText: けいこくとう
jump_leads:
  target: ブースターケーブル
  pronunciation: būsutā kēburu
lift:
  target: エレベーター
  pronunciation: erebētā
remote_control:
  target: リモコン
  pronunciation: rimokon
corkscrew:
  target: ワインオープナー
  pronunciation: wain ōpunā
coffee_machine:
  target: コーヒーメーカー
  pronunciation: kōhī mēkā
restaurant:
  target: レストラン
  pronunciation: resutoran
convenience_store:
  target: コンビニ
  pronunciation: konbini
swimming_pool:
  target: プール
  pronunciation: pūru
repair_garage:
  target: 自動車修理工場
  pronunciation: jidōsha shūri kōjō
  audioText: じどうしゃしゅうりこうじょう
bike_shop:
  target: 自転車屋
  pronunciation: jitenshaya
optician:
  target: 眼鏡屋
  pronunciation: meganeya
  audioText: めがねや
sweetener:
  target: 人工甘味料
  pronunciation: jinkō kanmiryō
childrens_paracetamol:
  target: 子ども用のアセトアミノフェン
  pronunciation: kodomoyō no asetoaminofen
childrens_ibuprofen:
  target: 子ども用のイブプロフェン
  pronunciation: kodomoyō no ibupurofen
glucose_test_strips:
  target: 血糖測定用のセンサー
  pronunciation: kettō sokuteiyō no sensā
knee_support:
  target: ひざ用サポーター
  pronunciation: hizayō sapōtā
insulin_needles:
  target: インスリンペン用の注射針
  pronunciation: insurin pen’yō no chūshabari
  audioText: インスリンペンようのちゅうしゃばり
