Doors and buildings:
  entrance:
    target: 入口
    pronunciation: iriguchi
    audioText: いりぐち
    english: Entrance
  exit:
    target: 出口
    pronunciation: deguchi
    audioText: でぐち
    english: Exit
  emergency_exit:
    target: 非常口
    pronunciation: hijōguchi
    audioText: ひじょうぐち
    english: Emergency exit
  push:
    target: 押す
    pronunciation: osu
    audioText: おす
    english: Push
  pull:
    target: 引く
    pronunciation: hiku
    audioText: ひく
    english: Pull
  automatic_door:
    target: 自動ドア
    pronunciation: jidō doa
    audioText: じどうドア
    english: Automatic door
    description: If it stays shut, press the strip on the door.
  open_button:
    target: 開
    pronunciation: kai
    audioText: かい
    english: Open
    description: The lift button that opens the doors.
  close_button:
    target: 閉
    pronunciation: hei
    audioText: ヘイ
    english: Close
    description: The lift button that closes the doors.
  reception:
    target: 受付
    pronunciation: uketsuke
    audioText: うけつけ
    english: Reception
  information:
    target: 案内所
    pronunciation: annaijo
    audioText: あんないじょ
    english: Information desk
  stairs:
    target: 階段
    pronunciation: kaidan
    audioText: かいだん
    english: Stairs
  basement:
    target: 地下
    pronunciation: chika
    audioText: ちか
    english: Underground or basement
  no_entry:
    target: 立入禁止
    pronunciation: tachiiri kinshi
    audioText: たちいりきんし
    english: Keep out
  staff_only:
    target: 関係者以外立入禁止
    pronunciation: kankeisha igai tachiiri kinshi
    audioText: かんけいしゃいがいたちいりきんし
    english: Staff only
  no_shoes:
    target: 土足厳禁
    pronunciation: dosoku genkin
    audioText: どそくげんきん
    english: No shoes
    description: Take off your shoes before stepping in.
  no_smoking:
    target: 禁煙
    pronunciation: kin’en
    audioText: きんえん
    english: No smoking
  smoking_area:
    target: 喫煙所
    pronunciation: kitsuenjo
    audioText: きつえんじょ
    english: Smoking area
  no_photography:
    target: 撮影禁止
    pronunciation: satsuei kinshi
    audioText: さつえいきんし
    english: No photography
  no_food:
    target: 飲食禁止
    pronunciation: inshoku kinshi
    audioText: いんしょくきんし
    english: No eating or drinking
  route:
    target: 順路
    pronunciation: junro
    audioText: じゅんろ
    english: Visitors’ route
Toilets and baths:
  toilets:
    target: お手洗い
    pronunciation: otearai
    audioText: おてあらい
    english: Toilets
  powder_room:
    target: 化粧室
    pronunciation: keshōshitsu
    audioText: けしょうしつ
    english: Toilets
  men:
    target: 男
    pronunciation: otoko
    audioText: おとこ
    english: Men
  women:
    target: 女
    pronunciation: onna
    audioText: おんな
    english: Women
  accessible_toilet:
    target: 多目的トイレ
    pronunciation: tamokuteki toire
    audioText: たもくてきトイレ
    english: Accessible toilet
  flush:
    target: 流す
    pronunciation: nagasu
    audioText: ながす
    english: Flush
  full_flush:
    target: 大
    pronunciation: dai
    audioText: だい
    english: Large
    description: On a toilet, the full flush.
  half_flush:
    target: 小
    pronunciation: shō
    audioText: しょう
    english: Small
    description: On a toilet, the light flush.
  wash:
    target: おしり
    pronunciation: oshiri
    english: Rear wash
    description: Starts the toilet’s water spray.
  call_button:
    target: 呼出
    pronunciation: yobidashi
    audioText: よびだし
    english: Call for help
    description: This rings an alarm. It is not the flush.
  occupied:
    target: 使用中
    pronunciation: shiyōchū
    audioText: しようちゅう
    english: In use
  cleaning:
    target: 清掃中
    pronunciation: seisōchū
    audioText: せいそうちゅう
    english: Being cleaned
  mens_bath:
    target: 男湯
    pronunciation: otokoyu
    audioText: おとこゆ
    english: Men’s bath
  womens_bath:
    target: 女湯
    pronunciation: onnayu
    audioText: おんなゆ
    english: Women’s bath
  changing_room:
    target: 脱衣所
    pronunciation: datsuijo
    audioText: だついじょ
    english: Changing room
  nursing_room:
    target: 授乳室
    pronunciation: junyūshitsu
    audioText: じゅにゅうしつ
    english: Baby-feeding room
Stations:
  ticket_gates:
    target: 改札口
    pronunciation: kaisatsuguchi
    audioText: かいさつぐち
    english: Ticket gates
  tickets:
    target: きっぷうりば
    pronunciation: kippu uriba
    english: Tickets
  jr_ticket_office:
    target: みどりの窓口
    pronunciation: midori no madoguchi
    audioText: みどりのまどぐち
    english: JR ticket office
  fare_adjustment:
    target: 精算機
    pronunciation: seisanki
    audioText: せいさんき
    english: Fare adjustment machine
    description: Pay any extra fare here before the exit gates.
  boarding_point:
    target: のりば
    pronunciation: noriba
    english: Platform or stop
  transfer:
    target: 乗り換え
    pronunciation: norikae
    audioText: のりかえ
    english: Transfer
  east_exit:
    target: 東口
    pronunciation: higashiguchi
    audioText: ひがしぐち
    english: East exit
  west_exit:
    target: 西口
    pronunciation: nishiguchi
    audioText: にしぐち
    english: West exit
  south_exit:
    target: 南口
    pronunciation: minamiguchi
    audioText: みなみぐち
    english: South exit
  north_exit:
    target: 北口
    pronunciation: kitaguchi
    audioText: きたぐち
    english: North exit
  local_train:
    target: 各駅停車
    pronunciation: kakueki teisha
    audioText: かくえきていしゃ
    english: Stopping train
  rapid:
    target: 快速
    pronunciation: kaisoku
    audioText: かいそく
    english: Rapid train
    description: Skips some stations.
  express:
    target: 急行
    pronunciation: kyūkō
    audioText: きゅうこう
    english: Express
    description: Skips many stations.
  limited_express:
    target: 特急
    pronunciation: tokkyū
    audioText: とっきゅう
    english: Limited express
    description: Often needs a second ticket.
  bullet_train:
    target: 新幹線
    pronunciation: shinkansen
    audioText: しんかんせん
    english: Bullet train
  reserved_seat:
    target: 指定席
    pronunciation: shiteiseki
    audioText: していせき
    english: Reserved seats
  unreserved_seat:
    target: 自由席
    pronunciation: jiyūseki
    audioText: じゆうせき
    english: Unreserved seats
  priority_seat:
    target: 優先席
    pronunciation: yūsenseki
    audioText: ゆうせんせき
    english: Priority seats
  women_only:
    target: 女性専用車
    pronunciation: josei sen’yōsha
    audioText: じょせいせんようしゃ
    english: Women-only carriage
  out_of_service:
    target: 回送
    pronunciation: kaisō
    audioText: かいそう
    english: Not in service
    description: Do not board.
  suspended:
    target: 運転見合わせ
    pronunciation: unten miawase
    audioText: うんてんみあわせ
    english: Services suspended
  cancelled:
    target: 運休
    pronunciation: unkyū
    audioText: うんきゅう
    english: Service cancelled
  delay:
    target: 遅延
    pronunciation: chien
    audioText: ちえん
    english: Delay
  last_train:
    target: 終電
    pronunciation: shūden
    audioText: しゅうでん
    english: Last train
  departures:
    target: 出発
    pronunciation: shuppatsu
    audioText: しゅっぱつ
    english: Departures
  arrivals:
    target: 到着
    pronunciation: tōchaku
    audioText: とうちゃく
    english: Arrivals
  numbered_ticket:
    target: 整理券
    pronunciation: seiriken
    audioText: せいりけん
    english: Numbered ticket
    description: On a bus, take one as you board. It sets your fare.
  replacement_bus:
    target: 代行バス
    pronunciation: daikō basu
    english: Replacement bus
  alternative_transport:
    target: 振替輸送
    pronunciation: furikae yusō
    audioText: ふりかえゆそう
    english: Travel by other lines
    description: During a disruption, staff tell you which other lines accept your ticket.
  carriage_number:
    target: 号車
    pronunciation: gōsha
    audioText: ごうしゃ
    english: Carriage number
    description: It follows the number. Marks on the platform show where each carriage stops.
  formation_change:
    target: 編成変更
    pronunciation: hensei henkō
    english: Changed train formation
    description: Check where your carriage will stop.
  coin_lockers:
    target: コインロッカー
    pronunciation: koin rokkā
    english: Luggage lockers
  left_luggage:
    target: 手荷物預かり所
    pronunciation: tenimotsu azukarijo
    audioText: てにもつあずかりじょ
    english: Left luggage
Roads:
  stop:
    target: 止まれ
    pronunciation: tomare
    audioText: とまれ
    english: Stop
    description: A red triangle pointing down. Stop completely.
  slow:
    target: 徐行
    pronunciation: jokō
    audioText: じょこう
    english: Go dead slow
  one_way:
    target: 一方通行
    pronunciation: ippō tsūkō
    audioText: いっぽうつうこう
    english: One way
  road_closed:
    target: 通行止め
    pronunciation: tsūkōdome
    audioText: つうこうどめ
    english: Road closed
  no_vehicles:
    target: 進入禁止
    pronunciation: shinnyū kinshi
    audioText: しんにゅうきんし
    english: No entry for vehicles
  no_parking:
    target: 駐車禁止
    pronunciation: chūsha kinshi
    audioText: ちゅうしゃきんし
    english: No parking
  full:
    target: 満車
    pronunciation: mansha
    audioText: まんしゃ
    english: Car park full
  vacant:
    target: 空車
    pronunciation: kūsha
    audioText: くうしゃ
    english: Vacant
    description: A free taxi, or spaces in a car park.
  monthly_parking:
    target: 月極
    pronunciation: tsukigime
    audioText: つきぎめ
    english: Monthly contract parking
    description: Not for visitors.
  toll_gate:
    target: 料金所
    pronunciation: ryōkinjo
    audioText: りょうきんじょ
    english: Toll gate
  general_lane:
    target: 一般
    pronunciation: ippan
    audioText: いっぱん
    english: General lane
    description: Use this toll lane if you have no ETC card.
  etc_only:
    target: ETC専用
    pronunciation: ītīshī sen’yō
    audioText: イーティーシーせんよう
    english: ETC only
    description: Needs an electronic toll card in the car.
  level_crossing:
    target: 踏切
    pronunciation: fumikiri
    audioText: ふみきり
    english: Level crossing
    description: Drivers must stop before crossing, unless a green traffic light shows.
  roadworks:
    target: 工事中
    pronunciation: kōjichū
    audioText: こうじちゅう
    english: Works in progress
  regular_petrol:
    target: レギュラー
    pronunciation: regyurā
    english: Regular petrol
    description: The red nozzle.
  premium_petrol:
    target: ハイオク
    pronunciation: haioku
    english: Premium petrol
    description: The yellow nozzle.
  diesel:
    target: 軽油
    pronunciation: keiyu
    audioText: けいゆ
    english: Diesel
    description: The green nozzle. It is not the fuel for small kei cars, which take petrol.
Shops and opening hours:
  open:
    target: 営業中
    pronunciation: eigyōchū
    audioText: えいぎょうちゅう
    english: Open
  not_open_yet:
    target: 準備中
    pronunciation: junbichū
    audioText: じゅんびちゅう
    english: Closed for now
  opening_hours:
    target: 営業時間
    pronunciation: eigyō jikan
    audioText: えいぎょうじかん
    english: Opening hours
  regular_closing_day:
    target: 定休日
    pronunciation: teikyūbi
    audioText: ていきゅうび
    english: Regular closing day
  closed_today:
    target: 本日休業
    pronunciation: honjitsu kyūgyō
    audioText: ほんじつきゅうぎょう
    english: Closed today
  temporarily_closed:
    target: 臨時休業
    pronunciation: rinji kyūgyō
    audioText: りんじきゅうぎょう
    english: Temporarily closed
  open_all_year:
    target: 年中無休
    pronunciation: nenjū mukyū
    audioText: ねんじゅうむきゅう
    english: Open every day
  weekdays:
    target: 平日
    pronunciation: heijitsu
    audioText: ヘイジツ
    english: Weekdays
  public_holiday:
    target: 祝日
    pronunciation: shukujitsu
    audioText: しゅくじつ
    english: Public holiday
  private_booking:
    target: 貸切
    pronunciation: kashikiri
    audioText: かしきり
    english: Reserved for a private party
  no_seats:
    target: 満席
    pronunciation: manseki
    audioText: まんせき
    english: No seats free
  sold_out:
    target: 売り切れ
    pronunciation: urikire
    audioText: うりきれ
    english: Sold out
  cashier:
    target: お会計
    pronunciation: okaikei
    audioText: おかいけい
    english: Pay here
  cash_only:
    target: 現金のみ
    pronunciation: genkin nomi
    audioText: げんきんのみ
    english: Cash only
  tax_included:
    target: 税込
    pronunciation: zeikomi
    audioText: ぜいこみ
    english: Tax included
  tax_excluded:
    target: 税抜
    pronunciation: zeinuki
    audioText: ぜいぬき
    english: Before tax
  tax_free:
    target: 免税
    pronunciation: menzei
    audioText: めんぜい
    english: Tax-free
  half_price:
    target: 半額
    pronunciation: hangaku
    audioText: ハンガク
    english: Half price
  discount:
    target: 割引
    pronunciation: waribiki
    audioText: わりびき
    english: Discount
    description: One 割 is ten per cent, so 2割引 is twenty per cent off.
  free:
    target: 無料
    pronunciation: muryō
    audioText: むりょう
    english: Free of charge
  charge:
    target: 有料
    pronunciation: yūryō
    audioText: ゆうりょう
    english: There is a charge
  adult:
    target: 大人
    pronunciation: otona
    audioText: おとな
    english: Adult
  child:
    target: 小人
    pronunciation: shōnin
    audioText: しょうにん
    english: Child
Machines and bins:
  out_of_order:
    target: 故障中
    pronunciation: koshōchū
    audioText: こしょうちゅう
    english: Out of order
  change:
    target: おつり
    pronunciation: otsuri
    english: Change
  money_change:
    target: 両替
    pronunciation: ryōgae
    audioText: りょうがえ
    english: Money changing
  cancel:
    target: 取消
    pronunciation: torikeshi
    audioText: とりけし
    english: Cancel
  confirm:
    target: 確認
    pronunciation: kakunin
    audioText: かくにん
    english: Confirm
  withdrawal:
    target: お引き出し
    pronunciation: ohikidashi
    audioText: おひきだし
    english: Withdrawal
  pin:
    target: 暗証番号
    pronunciation: anshō bangō
    audioText: あんしょうばんごう
    english: PIN
  meal_ticket:
    target: 食券
    pronunciation: shokken
    audioText: しょっけん
    english: Meal ticket
    description: Buy it from the machine and hand it to staff.
  hot_drinks:
    target: あたたかい
    pronunciation: atatakai
    english: Hot
  cold_drinks:
    target: つめたい
    pronunciation: tsumetai
    english: Cold
  cooling:
    target: 冷房
    pronunciation: reibō
    audioText: れいぼう
    english: Cooling
  heating:
    target: 暖房
    pronunciation: danbō
    audioText: だんぼう
    english: Heating
  dehumidify:
    target: 除湿
    pronunciation: joshitsu
    audioText: じょしつ
    english: Dehumidify
  run:
    target: 運転
    pronunciation: unten
    audioText: うんてん
    english: On
  off:
    target: 停止
    pronunciation: teishi
    audioText: ていし
    english: Stop
  power:
    target: 電源
    pronunciation: dengen
    audioText: でんげん
    english: Power
  washing:
    target: 洗濯
    pronunciation: sentaku
    audioText: せんたく
    english: Wash
  drying:
    target: 乾燥
    pronunciation: kansō
    audioText: かんそう
    english: Dry
  burnable:
    target: 燃えるごみ
    pronunciation: moeru gomi
    audioText: もえるごみ
    english: Burnable rubbish
  non_burnable:
    target: 燃えないごみ
    pronunciation: moenai gomi
    audioText: もえないごみ
    english: Non-burnable rubbish
  cans_bottles:
    target: 缶・びん
    pronunciation: kan bin
    audioText: かん・びん
    english: Cans and glass bottles
Food and medicine labels:
  use_by:
    target: 消費期限
    pronunciation: shōhi kigen
    audioText: しょうひきげん
    english: Use by
    description: Dates run year, month, day.
  best_before:
    target: 賞味期限
    pronunciation: shōmi kigen
    audioText: しょうみきげん
    english: Best before
    description: Dates run year, month, day.
  ingredients:
    target: 原材料名
    pronunciation: genzairyōmei
    audioText: げんざいりょうめい
    english: Ingredients
  contains:
    target: を含む
    pronunciation: o fukumu
    audioText: をふくむ
    english: Contains
    description: Follows the names of allergens in an ingredients list.
  milk_ingredient:
    target: 乳成分
    pronunciation: nyūseibun
    audioText: にゅうせいぶん
    english: Milk ingredients
  keep_chilled:
    target: 要冷蔵
    pronunciation: yōreizō
    audioText: ようれいぞう
    english: Keep refrigerated
  for_cooking:
    target: 加熱用
    pronunciation: kanetsuyō
    audioText: かねつよう
    english: Must be cooked
  for_eating_raw:
    target: 生食用
    pronunciation: namashokuyō
    audioText: なましょくよう
    english: For eating raw
  alcoholic:
    target: お酒
    pronunciation: osake
    audioText: おさけ
    english: Alcoholic drink
    description: Look for it on cans that resemble soft drinks.
  dosage:
    target: 用法・用量
    pronunciation: yōhō yōryō
    audioText: ようほう・ようりょう
    english: Directions and dose
  before_meals:
    target: 食前
    pronunciation: shokuzen
    audioText: しょくぜん
    english: Before meals
  after_meals:
    target: 食後
    pronunciation: shokugo
    audioText: しょくご
    english: After meals
  between_meals:
    target: 食間
    pronunciation: shokkan
    audioText: しょっかん
    english: Between meals
    description: About two hours after eating, not during a meal.
  at_bedtime:
    target: 就寝前
    pronunciation: shūshin mae
    audioText: しゅうしんまえ
    english: At bedtime
  as_needed:
    target: 頓服
    pronunciation: tonpuku
    audioText: とんぷく
    english: Take only when needed
  external_use:
    target: 外用薬
    pronunciation: gaiyōyaku
    audioText: がいようやく
    english: Medicine for external use
    description: Do not swallow.
Warnings:
  danger:
    target: 危険
    pronunciation: kiken
    audioText: きけん
    english: Danger
  caution:
    target: 注意
    pronunciation: chūi
    audioText: ちゅうい
    english: Caution
  mind_your_step:
    target: 足元注意
    pronunciation: ashimoto chūi
    audioText: あしもとちゅうい
    english: Mind your step
  mind_your_head:
    target: 頭上注意
    pronunciation: zujō chūi
    audioText: ずじょうちゅうい
    english: Mind your head
  evacuation_area:
    target: 避難場所
    pronunciation: hinan basho
    audioText: ひなんばしょ
    english: Evacuation area
  tsunami_building:
    target: 津波避難ビル
    pronunciation: tsunami hinan biru
    audioText: つなみひなんビル
    english: Tsunami evacuation building
    description: Go to its upper floors if there is no high ground near.
  earthquake_warning:
    target: 緊急地震速報
    pronunciation: kinkyū jishin sokuhō
    audioText: きんきゅうじしんそくほう
    english: Earthquake early warning
    description: Strong shaking may come within seconds. Protect your head.
  evacuation_order:
    target: 避難指示
    pronunciation: hinan shiji
    audioText: ひなんしじ
    english: Evacuation order
    description: Leave the danger area now.
  bears:
    target: 熊出没注意
    pronunciation: kuma shutsubotsu chūi
    audioText: くましゅつぼつちゅうい
    english: Beware of bears
  no_swimming:
    target: 遊泳禁止
    pronunciation: yūei kinshi
    audioText: ゆうえいきんし
    english: No swimming
  not_drinking_water:
    target: 飲めません
    pronunciation: nomemasen
    audioText: のめません
    english: Not for drinking
  fire_extinguisher:
    target: 消火器
    pronunciation: shōkaki
    audioText: しょうかき
    english: Fire extinguisher
  police_box:
    target: 交番
    pronunciation: kōban
    english: Police box
Hotels:
  accommodation_tax:
    target: 宿泊税
    pronunciation: shukuhakuzei
    english: Accommodation tax
    description: A local tax for each person and night, sometimes paid separately at the hotel.
  bathing_tax:
    target: 入湯税
    pronunciation: nyūtōzei
    audioText: にゅうとうぜい
    english: Hot spring tax
    description: A local tax added to the bill at hot spring inns.
  no_vacancies:
    target: 満室
    pronunciation: manshitsu
    english: No vacancies
  communal_bath:
    target: 大浴場
    pronunciation: daiyokujō
    audioText: だいよくじょう
    english: Large shared bath
