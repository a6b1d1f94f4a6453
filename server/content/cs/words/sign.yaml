Doors and buildings:
  vchod:
    target: Vchod
    english: Entrance
  vychod:
    target: Východ
    english: Exit
  nouzovy_vychod:
    target: Nouzový východ
    english: Emergency exit
  unikovy_vychod:
    target: Únikový východ
    english: Escape exit
  tam:
    target: Tam
    english: Push
    description: On a door, it means that it opens away from you.
  sem:
    target: Sem
    english: Pull
    description: On a door, it means that it opens towards you.
  tlacit:
    target: Tlačit
    english: Push
  tahnout:
    target: Táhnout
    english: Pull
  vstup_zakazan:
    target: Vstup zakázán
    english: No entry
  nepovolanym_vstup_zakazan:
    target: Nepovolaným vstup zakázán
    english: Authorised persons only
  soukromy_pozemek:
    target: Soukromý pozemek
    english: Private property
  vytah:
    target: Výtah
    english: Lift
  schodiste:
    target: Schodiště
    english: Stairs
  prizemi:
    target: Přízemí
    english: Ground floor
    description: Marked P or 0 in lifts.
  patro:
    target: Patro
    english: Floor
    description: The first is the one above the ground floor.
  suteren:
    target: Suterén
    english: Basement
  toalety:
    target: Toalety
    english: Toilets
    description: Public ones often charge, so keep coins.
  muzi:
    target: Muži
    english: Men
  zeny:
    target: Ženy
    english: Women
  pani:
    target: Páni
    english: Gentlemen
  damy:
    target: Dámy
    english: Ladies
  obsazeno:
    target: Obsazeno
    english: Occupied or full
  volno:
    target: Volno
    english: Vacant
  satna:
    target: Šatna
    english: Cloakroom or changing room
  bezbarierovy_vstup:
    target: Bezbariérový vstup
    english: Step-free entrance
  zvonte:
    target: Zvoňte
    english: Please ring
  neklepat:
    target: Neklepat
    english: Do not knock
    description: Wait until someone comes out.
  volne_pokoje:
    target: Volné pokoje
    english: Rooms available
  recepce:
    target: Recepce
    english: Reception
  poplatek_z_pobytu:
    target: Poplatek z pobytu
    english: Tourist tax
    description: A local charge for each person and night, often paid separately at reception.
  nocni_klid:
    target: Noční klid
    english: Quiet hours
    description: Usually from ten at night to six in the morning.
Opening hours and shops:
  otevreno:
    target: Otevřeno
    english: Open
  zavreno:
    target: Zavřeno
    english: Closed
  oteviraci_doba:
    target: Otevírací doba
    english: Opening hours
    description: Po, Út, St, Čt, Pá, So and Ne are Monday to Sunday.
  poledni_prestavka:
    target: Polední přestávka
    english: Lunch break
  prijdu_hned:
    target: Přijdu hned
    english: Back soon
  z_technickych_duvodu_zavreno:
    target: Z technických důvodů zavřeno
    english: Closed for technical reasons
  statni_svatek:
    target: Státní svátek
    english: Public holiday
  pokladna:
    target: Pokladna
    english: Till or ticket office
  vstupne:
    target: Vstupné
    english: Admission charge
  vstup_zdarma:
    target: Vstup zdarma
    english: Free entry
  vyprodano:
    target: Vyprodáno
    english: Sold out
  sleva:
    target: Sleva
    english: Discount
  akce:
    target: Akce
    english: Special offer
  vyprodej:
    target: Výprodej
    english: Clearance sale
  pouze_hotovost:
    target: Pouze hotovost
    english: Cash only
  karty_neprijimame:
    target: Karty nepřijímáme
    english: Cards not accepted
  smenarna:
    target: Směnárna
    english: Currency exchange
    description: Ask how many crowns you will get before handing over money.
  nakup:
    target: Nákup
    english: We buy
    description: The rate that you get when changing foreign money into crowns.
  prodej:
    target: Prodej
    english: We sell
    description: At an exchange office, not the rate that you get for your foreign money.
  potraviny:
    target: Potraviny
    english: Groceries
  vecerka:
    target: Večerka
    english: Late-opening grocer
  drogerie:
    target: Drogerie
    english: Toiletries shop
    description: For medicines, look for Lékárna.
  trafika:
    target: Trafika
    english: Newsagent
    description: Often sells tram and bus tickets.
  obcerstveni:
    target: Občerstvení
    english: Refreshments
  zadano:
    target: Zadáno
    english: Reserved
    description: Do not sit at this table.
  samoobsluha:
    target: Samoobsluha
    english: Self-service
Stations and transport:
  odjezdy:
    target: Odjezdy
    english: Departures
  prijezdy:
    target: Příjezdy
    english: Arrivals
  odlety:
    target: Odlety
    english: Flight departures
  prilety:
    target: Přílety
    english: Flight arrivals
  nastupiste:
    target: Nástupiště
    english: Platform
    description: One platform usually serves two tracks, so check the track too.
  kolej:
    target: Kolej
    english: Track
  zpozdeni:
    target: Zpoždění
    english: Delay
    description: Shown in minutes.
  vyluka:
    target: Výluka
    english: Line closure
    description: Look for a replacement bus or a changed route.
  nahradni_autobusova_doprava:
    target: Náhradní autobusová doprava
    english: Replacement bus service
  jizdni_rad:
    target: Jízdní řád
    english: Timetable
    description: Crossed hammers mark working days, and a cross marks Sundays and holidays.
  jizdenky:
    target: Jízdenky
    english: Tickets
  oznacte_si_jizdenku:
    target: Označte si jízdenku
    english: Validate your ticket
    description: Stamp a paper ticket once, at the start of the first ride.
  prepravni_prostor:
    target: Přepravní prostor
    english: Paid area
    description: You need a valid ticket beyond this point.
  prestup:
    target: Přestup
    english: Interchange
  vystup:
    target: Výstup
    english: Way out
  smer:
    target: Směr
    english: Direction
  zastavka_na_znameni:
    target: Zastávka na znamení
    english: Request stop
    description: Press the button in good time to get off.
  konecna:
    target: Konečná
    english: Terminus
  nenastupujte:
    target: Nenastupujte
    english: Do not board
  uschovna_zavazadel:
    target: Úschovna zavazadel
    english: Left luggage
  cekarna:
    target: Čekárna
    english: Waiting room
  podchod:
    target: Podchod
    english: Underpass
  zachranna_brzda:
    target: Záchranná brzda
    english: Emergency brake
  pasova_kontrola:
    target: Pasová kontrola
    english: Passport control
  ztraty_a_nalezy:
    target: Ztráty a nálezy
    english: Lost property
  razeni_vlaku:
    target: Řazení vlaku
    english: Order of the carriages
  zmena_razeni:
    target: Změna řazení
    english: Changed carriage order
    description: Check the number on each carriage before you board.
  uschovni_skrinky:
    target: Úschovní skříňky
    english: Luggage lockers
Roads and parking:
  objizdka:
    target: Objížďka
    english: Diversion
  uzavirka:
    target: Uzavírka
    english: Road closure
  zakaz_vjezdu:
    target: Zákaz vjezdu
    english: No entry for vehicles
  prujezd_zakazan:
    target: Průjezd zakázán
    english: No through traffic
  zakaz_stani:
    target: Zákaz stání
    english: No parking
  zakaz_zastaveni:
    target: Zákaz zastavení
    english: No stopping
  neparkovat_vjezd:
    target: Neparkovat, vjezd
    english: Do not park, access in use
  mimo_dopravni_obsluhy:
    target: Mimo dopravní obsluhy
    english: Except for access
    description: Covers deliveries, residents and services, not through traffic.
  pesi_zona:
    target: Pěší zóna
    english: Pedestrian zone
  jednosmerny_provoz:
    target: Jednosměrný provoz
    english: One-way traffic
  dej_prednost_v_jizde:
    target: Dej přednost v jízdě
    english: Give way
  placene_parkoviste:
    target: Placené parkoviště
    english: Paid car park
  parkovaci_automat:
    target: Parkovací automat
    english: Parking meter
    description: It may ask for your number plate, marked SPZ or RZ.
  dalnicni_znamka:
    target: Dálniční známka
    english: Motorway vignette
    description: It is electronic; buy it before joining the motorway.
  bez_poplatku:
    target: Bez poplatku
    english: No charge
    description: On a motorway, this stretch needs no vignette.
  cerpaci_stanice:
    target: Čerpací stanice
    english: Petrol station
  natural:
    target: Natural
    english: Unleaded petrol
  nafta:
    target: Nafta
    english: Diesel
  naledi:
    target: Náledí
    english: Black ice
  pozor_tramvaj:
    target: Pozor, tramvaj
    english: Beware of trams
    description: Trams have priority, even at most pedestrian crossings.
  pozor_vlak:
    target: Pozor, vlak
    english: Beware of trains
    description: Never cross while the red lights flash.
Machines:
  mimo_provoz:
    target: Mimo provoz
    english: Out of order
  vlozte_kartu:
    target: Vložte kartu
    english: Insert your card
  prilozte_kartu:
    target: Přiložte kartu
    english: Tap your card
  vhodte_mince:
    target: Vhoďte mince
    english: Insert coins
  automat_nevraci:
    target: Automat nevrací
    english: No change given
  potvrdit:
    target: Potvrdit
    english: Confirm
  zrusit:
    target: Zrušit
    english: Cancel
  zpet:
    target: Zpět
    english: Back
  vyber_hotovosti:
    target: Výběr hotovosti
    english: Cash withdrawal
  bez_konverze:
    target: Bez konverze
    english: Without conversion
    description: Choose this to be charged in crowns at your own bank’s rate.
  zamitnuto:
    target: Zamítnuto
    english: Declined
  zapnuto:
    target: Zapnuto
    english: On
  vypnuto:
    target: Vypnuto
    english: Off
Warnings:
  pozor:
    target: Pozor
    english: Caution
  nebezpeci:
    target: Nebezpečí
    english: Danger
  zivotu_nebezpecno:
    target: Životu nebezpečno
    english: Danger of death
  zakaz_koureni:
    target: Zákaz kouření
    english: No smoking
  zakaz_fotografovani:
    target: Zákaz fotografování
    english: No photography
  zakaz_koupani:
    target: Zákaz koupání
    english: No swimming
  zakaz_konzumace_alkoholu:
    target: Zákaz konzumace alkoholu
    english: No drinking of alcohol
    description: Towns can fine you for drinking in marked streets and parks.
  nedotykat_se:
    target: Nedotýkat se
    english: Do not touch
  pozor_schod:
    target: Pozor, schod
    english: Mind the step
  pozor_pes:
    target: Pozor, pes
    english: Beware of the dog
  pozor_pada_snih_ze_strechy:
    target: Pozor, padá sníh ze střechy
    english: Beware of snow falling from the roof
  vstup_na_vlastni_nebezpeci:
    target: Vstup na vlastní nebezpečí
    english: Enter at your own risk
  pitna_voda:
    target: Pitná voda
    english: Drinking water
  nepitna_voda:
    target: Nepitná voda
    english: Not drinking water
  uzitkova_voda:
    target: Užitková voda
    english: Non-potable water
    description: Do not drink it.
  prirodni_rezervace:
    target: Přírodní rezervace
    english: Nature reserve
    description: Keep to the marked paths.
  hasici_pristroj:
    target: Hasicí přístroj
    english: Fire extinguisher
Health and labels:
  lekarna:
    target: Lékárna
    english: Pharmacy
  pohotovost:
    target: Pohotovost
    english: Out-of-hours clinic
  urgentni_prijem:
    target: Urgentní příjem
    english: Emergency department
  prvni_pomoc:
    target: První pomoc
    english: First aid
  vydej_na_recept:
    target: Výdej na recept
    english: Prescription counter
  volny_prodej:
    target: Volný prodej
    english: Over-the-counter sales
  davkovani:
    target: Dávkování
    english: Dosage
  nalacno:
    target: Nalačno
    english: On an empty stomach
  pouze_k_vnejsimu_pouziti:
    target: Pouze k vnějšímu použití
    english: For external use only
  pred_pouzitim_protrepat:
    target: Před použitím protřepat
    english: Shake before use
  uchovavejte_v_chladu:
    target: Uchovávejte v chladu
    english: Keep cool
  pouzitelne_do:
    target: Použitelné do
    english: Expiry date
  spotrebujte_do:
    target: Spotřebujte do
    english: Use by
    description: Dates put the day first.
  minimalni_trvanlivost_do:
    target: Minimální trvanlivost do
    english: Best before
  slozeni:
    target: Složení
    english: Ingredients
    description: Allergens are emphasised, usually in bold.
  muze_obsahovat_stopy:
    target: Může obsahovat stopy
    english: May contain traces
  bez_lepku:
    target: Bez lepku
    english: Gluten-free
  bez_laktozy:
    target: Bez laktózy
    english: Lactose-free
    description: It may still contain milk protein.
  neperliva:
    target: Neperlivá
    english: Still
  jemne_perliva:
    target: Jemně perlivá
    english: Lightly sparkling
  perliva:
    target: Perlivá
    english: Sparkling
  vratna_lahev:
    target: Vratná lahev
    english: Returnable bottle
    description: Take it back to a supermarket for the deposit.
