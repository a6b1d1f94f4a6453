name: Český Krumlov
countryCode: CZ
position: [48.8127, 14.3175]
radiusKm: 10
venues:
  castle:
    name: Státní hrad a zámek Český Krumlov
    englishName: Český Krumlov Castle
    kind: Castle
    scenario: museum
    position: [48.8126, 14.3152]
    matchRadiusM: 200
    note: >-
      The courtyards are free all year, while the interiors are seen on timed tours from spring to autumn. Buy tickets in the second
      courtyard and never feed the bears in the moat.
    phrases:
      which-route-includes-masquerade:
        target: Na které trase je Maškarní sál?
        english: Which route includes the Masquerade Hall?
        responses:
          - target: Na první.
            meaning: Route one.
          - target: Na té základní, až na konci.
            meaning: The basic one, right at the end.
      bears-moat-today:
        target: Jsou medvědi dnes v příkopu?
        english: Are the bears in the moat today?
        responses:
          - target: Ano, podívejte se z mostu.
            meaning: Yes, look from the bridge.
          - target: Asi spí uvnitř.
            meaning: They’re probably asleep inside.
      see-golden-carriage:
        target: Uvidíme i zlatý kočár?
        english: Will we see the golden carriage?
        responses:
          - target: Ano, v Eggenberském sále.
            meaning: Yes, in the Eggenberg Hall.
          - target: Na druhé trase ne.
            meaning: Not on route two.
      cloak-bridge-free-cross:
        target: Dá se na Plášťový most i bez vstupenky?
        english: Can I go onto the Cloak Bridge without a ticket?
        responses:
          - target: Ano, projděte nádvořími.
            meaning: Yes, walk through the courtyards.
          - target: Ano, jen do krytých chodeb ne.
            meaning: Yes, just not into the covered corridors.
  castle-tower:
    name: Zámecká věž
    englishName: Castle Tower
    kind: Tower
    scenario: attraction
    position: [48.8123, 14.3163]
    matchRadiusM: 35
    note: >-
      The painted round tower is climbed without a guide, usually on a joint ticket with the Castle Museum. Give way on the narrow stairs.
    phrases:
      tower-ticket-valid-castle:
        target: Platí lístek na věž i do Hradního muzea?
        english: Is the tower ticket valid for the Castle Museum?
        responses:
          - target: Ano, je společný.
            meaning: Yes, it’s a joint ticket.
          - target: Ano, vchod je stejný.
            meaning: Yes, it’s the same entrance.
      how-many-steps-lead:
        answerInput: number
        target: Kolik schodů vede na ochoz?
        english: How many steps lead to the gallery?
        responses:
          - target: Sto šedesát dva.
            meaning: A hundred and sixty-two.
          - target: Přes sto padesát, výtah není.
            meaning: Over a hundred and fifty. There’s no lift.
      see-whole-vltava-bend:
        target: Je shora vidět celý meandr Vltavy?
        english: Can you see the whole Vltava bend from the top?
        responses:
          - target: Ano, jako na dlani.
            meaning: Yes, laid out before you.
          - target: Dnes je bohužel mlha.
            meaning: It’s foggy today, unfortunately.
      tower-decoration-only-painted:
        isSmallTalk: true
        target: Je ta výzdoba věže jen namalovaná?
        english: Is the tower’s decoration only painted on?
        responses:
          - target: Většinou ano, je renesanční.
            meaning: Mostly, yes. It’s Renaissance.
          - target: Sloupy nahoře jsou pravé.
            meaning: The columns at the top are real.
  baroque-theatre:
    name: Zámecké barokní divadlo
    englishName: Castle Baroque Theatre
    kind: Theatre
    scenario: museum
    position: [48.8123, 14.312]
    matchRadiusM: 50
    note: >-
      This Baroque theatre keeps its original scenery and machinery. Ask for “barokní divadlo” at the castle ticket office early, as its
      small tours sell out, and allow time to walk up past the Cloak Bridge. Stay with the guide in the dim light and touch no scenery.
    phrases:
      go-under-stage-too:
        target: Půjdeme i pod jeviště?
        english: Will we go under the stage too?
        responses:
          - target: Ano, ke starým strojům.
            meaning: Yes, to the old machinery.
          - target: Ano, pozor na hlavu.
            meaning: Yes, mind your head.
      demonstrate-wind-machine:
        target: Předvedete nám stroj na vítr?
        english: Will you demonstrate the wind machine?
        responses:
          - target: Můžete si ho zkusit.
            meaning: You can try it yourself.
          - target: Ano, a taky hrom.
            meaning: Yes, and the thunder.
      baroque-opera-still-staged:
        isSmallTalk: true
        target: Hraje se tu ještě barokní opera?
        english: Is Baroque opera still staged here?
        responses:
          - target: Jen párkrát do roka.
            meaning: Only a few times a year.
          - target: Ano, při festivalu.
            meaning: Yes, during the festival.
      how-fast-scenery-change:
        isSmallTalk: true
        target: Jak rychle se vymění kulisy?
        english: How fast can the scenery change?
        responses:
          - target: Asi za deset vteřin.
            meaning: In about ten seconds.
          - target: Hned, přímo před diváky.
            meaning: At once, in front of the audience.
  castle-garden:
    name: Zámecká zahrada
    englishName: Castle Garden
    kind: Garden
    scenario: outdoor_sight
    position: [48.8108, 14.3075]
    matchRadiusM: 300
    note: >-
      The long Baroque garden lies uphill beyond the castle and closes in winter. It is free; keep to the gravel paths.
    phrases:
      where-cascade-fountain:
        target: Kde je kaskádová fontána?
        english: Where is the cascade fountain?
        responses:
          - target: Kousek za vchodem.
            meaning: Just beyond the entrance.
          - target: Mezi dolní a horní částí.
            meaning: Between the lower and upper parts.
      go-into-bellarie-summer:
        target: Dá se do letohrádku Bellarie?
        english: Can you go into the Bellarie summer house?
        responses:
          - target: Jen při zvláštních prohlídkách.
            meaning: Only on special tours.
          - target: Teď jen zvenku.
            meaning: Only from outside at present.
      revolving-auditorium-use-year:
        target: Hraje se letos na otáčivém hledišti?
        english: Is the revolving auditorium in use this year?
        responses:
          - target: Program mají v infocentru.
            meaning: The tourist office has the programme.
          - target: Jen v létě, bývá vyprodáno.
            meaning: Only in summer, and it’s usually sold out.
      how-far-lily-pond:
        target: Jak daleko je k rybníku s lekníny?
        english: How far is the lily pond?
        responses:
          - target: Deset minut, je až na konci.
            meaning: Ten minutes. It’s at the far end.
          - target: Pořád rovně alejí.
            meaning: Straight on along the avenue.
  schiele:
    name: Egon Schiele Art Centrum
    scenario: museum
    position: [48.8108, 14.3133]
    matchRadiusM: 45
    note: >-
      A former brewery shows changing modern art and an exhibition on Schiele, whose mother was born in Krumlov. Ask what is original before
      buying if you came only for him.
    phrases:
      ticket-all-floors:
        target: Platí vstupenka na všechny výstavy v budově?
        english: Is the ticket valid for all the exhibitions in the building?
        responses:
          - target: Ano, začněte úplně nahoře.
            meaning: Yes, start at the very top.
          - target: Ano, ale jedno patro je teď zavřené.
            meaning: Yes, but one floor is closed at present.
      schiele-originals-here:
        target: Máte tu Schieleho originály?
        english: Do you have Schiele originals here?
        responses:
          - target: Několik kreseb a grafik.
            meaning: A few drawings and prints.
          - target: Obrazy jsou hlavně ve Vídni.
            meaning: The paintings are mainly in Vienna.
      where-his-garden-studio:
        target: Kde stojí jeho zahradní ateliér?
        english: Where is his garden studio?
        responses:
          - target: U řeky za městským parkem.
            meaning: By the river beyond the town park.
          - target: Zakreslím vám ho do mapy.
            meaning: I’ll mark it on your map.
      why-did-he-leave:
        isSmallTalk: true
        target: Proč musel z Krumlova odejít?
        english: Why did he have to leave Krumlov?
        responses:
          - target: Místním vadily jeho akty.
            meaning: The locals objected to his nudes.
          - target: Na místní poměry žil moc volně.
            meaning: He lived too freely by local standards.
      which-krumlov-houses-did:
        isSmallTalk: true
        target: Které krumlovské domy maloval?
        english: Which Krumlov houses did he paint?
        responses:
          - target: Hlavně ty nad vodou.
            meaning: Mainly those above the water.
          - target: Nahoře je srovnání s fotkami.
            meaning: There’s a comparison with photos upstairs.
  seidel:
    name: Museum Fotoateliér Seidel
    englishName: Seidel Photographic Studio Museum
    scenario: museum
    position: [48.8083, 14.3164]
    matchRadiusM: 50
    note: >-
      The home and daylight studio of the Seidel photographers survives with its cameras and glass negatives. Costume portraits should be
      booked ahead.
    phrases:
      photograph-period-costume:
        target: Vyfotíte nás v dobových kostýmech?
        english: Could you photograph us in period costume?
        responses:
          - target: Ano, máte rezervaci?
            meaning: Yes, do you have a booking?
          - target: Volno máme až zítra.
            meaning: We’ve nothing free until tomorrow.
      when-portrait-ready:
        answerInput: time
        target: Kdy bude náš portrét hotový?
        english: When will our portrait be ready?
        responses:
          - target: Ještě dnes.
            meaning: Later today.
          - target: Můžeme ho poslat poštou.
            meaning: We can post it.
      seidel-archive-searched-by:
        target: Dá se v Seidelově archivu hledat podle jména?
        english: Can Seidel’s archive be searched by name?
        responses:
          - target: Ano, i na internetu.
            meaning: Yes, online too.
          - target: Byli vaši předkové ze Šumavy?
            meaning: Were your ancestors from Šumava?
      darkroom-original:
        isSmallTalk: true
        target: Je temná komora původní?
        english: Is the darkroom original?
        responses:
          - target: Ano, i s vybavením.
            meaning: Yes, with its equipment.
          - target: Ano, zůstalo tu skoro všechno.
            meaning: Yes, nearly everything was left here.
  st-vitus:
    name: St Vitus Church
    localName: Kostel svatého Víta
    kind: Church
    scenario: place_of_worship
    position: [48.81, 14.3163]
    matchRadiusM: 45
    note: >-
      The Gothic parish church rises above the river opposite the castle. It is a place of prayer first, so stay at the back if a service is
      on.
    phrases:
      look-inside-now:
        target: Můžeme si teď kostel prohlédnout?
        english: May we look round the church now?
        responses:
          - target: Ano, jen nechoďte až k oltáři.
            meaning: Yes, just don’t go right up to the altar.
          - target: Za chvíli začíná mše, přijďte potom.
            meaning: Mass starts shortly. Come afterwards.
      steps-lead-from-church:
        target: Vedou od kostela schody k náměstí?
        english: Do steps lead from the church towards the square?
        responses:
          - target: Ano, dolů a doleva.
            meaning: Yes, down and to the left.
          - target: Ano, ale po dešti kloužou.
            meaning: Yes, but they’re slippery after rain.
      william-rosenberg-buried-here:
        isSmallTalk: true
        target: Je tu pohřbený Vilém z Rožmberka?
        english: Is William of Rosenberg buried here?
        responses:
          - target: Ano, v hrobce před oltářem.
            meaning: Yes, in the vault before the altar.
          - target: Ano, i se svou ženou.
            meaning: Yes, with his wife.
      where-schwarzenbergs-hearts-kept:
        isSmallTalk: true
        target: Kde jsou uložena srdce Schwarzenbergů?
        english: Where are the Schwarzenbergs’ hearts kept?
        responses:
          - target: V kapli Jana Nepomuckého.
            meaning: In the chapel of John of Nepomuk.
          - target: V boční kapli vlevo.
            meaning: In the side chapel on the left.
      how-old-net-vaulting:
        isSmallTalk: true
        target: Z jaké doby je ta síťová klenba?
        english: How old is the net vaulting?
        responses:
          - target: Z patnáctého století.
            meaning: It’s fifteenth-century.
          - target: Je gotická, starší než věž.
            meaning: It’s Gothic, older than the spire.
  regional-museum:
    name: Regionální muzeum v Českém Krumlově
    englishName: Český Krumlov Regional Museum
    scenario: museum
    position: [48.8106, 14.3178]
    matchRadiusM: 45
    note: >-
      The former Jesuit seminary holds a large ceramic model of the town; ask for the “keramický model” and the attendants will point you
      upstairs. The little garden next door has the classic castle view, so take your photograph and make room at the wall.
    phrases:
      where-ceramic-model-town:
        target: Kde je keramický model města?
        english: Where is the ceramic model of the town?
        responses:
          - target: V horním patře.
            meaning: On the top floor.
          - target: Má vlastní místnost.
            meaning: It has its own room.
      jesuit-pharmacy-view:
        target: Je přístupná jezuitská lékárna?
        english: Is the Jesuit pharmacy on view?
        responses:
          - target: Ano, je v expozici.
            meaning: Yes, it’s in the exhibition.
          - target: Ano, ale jen od zábradlí.
            meaning: Yes, but only from the rail.
      castle-viewpoint-next-door:
        target: Je ta vyhlídka vedle muzea zdarma?
        english: Is the viewpoint beside the museum free?
        responses:
          - target: Ano, je to veřejná zahrada.
            meaning: Yes, it’s a public garden.
          - target: Ano, ráno tam nikdo není.
            meaning: Yes, and it’s empty in the morning.
      which-year-model-show:
        isSmallTalk: true
        target: Kterou dobu ten model zachycuje?
        english: Which period does the model show?
        responses:
          - target: Dobu kolem roku osmnáct set.
            meaning: Around eighteen hundred.
          - target: Je to město před dvěma sty lety.
            meaning: It’s the town two hundred years ago.
  monasteries:
    name: Kláštery Český Krumlov
    englishName: Český Krumlov Monasteries
    kind: Monastery
    scenario: museum
    position: [48.8137, 14.319]
    matchRadiusM: 80
    note: >-
      The joined houses of the Minorites and Poor Clares now hold exhibitions and craft workshops. Ask which “dílny”, workshops, are running
      before choosing a ticket. The church between them is still consecrated, so lower your voice there.
    phrases:
      which-crafts-try-today:
        target: Která řemesla si dnes můžeme zkusit?
        english: Which crafts can we try today?
        responses:
          - target: Výrobu svíček a mýdla.
            meaning: Candle and soap making.
          - target: Dílny jsou jen v sezoně.
            meaning: The workshops are seasonal.
      which-way-poor-clares:
        target: Kudy do kláštera klarisek?
        english: Which way to the Poor Clares’ convent?
        responses:
          - target: Přes dvůr a doprava.
            meaning: Across the yard and right.
          - target: Vchod je ze zahrady.
            meaning: The entrance is from the garden.
      black-madonna-chapel-cloister:
        target: Je v ambitu kaple s černou Madonou?
        english: Is the Black Madonna chapel in the cloister?
        responses:
          - target: Ano, v rajském dvoře.
            meaning: Yes, in the cloister garth.
          - target: Ano, potřebujete hlavní vstupenku.
            meaning: Yes, you need the main ticket.
      may-sit-herb-garden:
        target: Můžeme posedět v bylinkové zahradě?
        english: May we sit in the herb garden?
        responses:
          - target: Jistě, je volně přístupná.
            meaning: Certainly, it’s open to all.
          - target: Ano, jen nic netrhejte.
            meaning: Yes, just don’t pick anything.
  graphite-mine:
    name: Grafitový důl
    englishName: Graphite Mine
    kind: Mine
    scenario: attraction
    position: [48.818, 14.3065]
    matchRadiusM: 120
    note: >-
      Visitors ride a miners’ train into a disused graphite mine. It is cold and dirty underground, so wear the overalls provided and obey
      the guide.
    phrases:
      get-overalls-wellingtons:
        target: Dostaneme kombinézu a holínky?
        english: Do we get overalls and wellingtons?
        responses:
          - target: Ano, i helmu s lampou.
            meaning: Yes, and a helmet with a lamp.
          - target: Jaké máte číslo bot?
            meaning: What’s your shoe size?
      graphite-wash-out-clothes:
        target: Dá se ten grafit z oblečení vyprat?
        english: Will the graphite wash out of clothes?
        responses:
          - target: Ano, v pračce.
            meaning: Yes, in the machine.
          - target: Ano, ale bílé oblečení si radši neberte.
            meaning: Yes, but better not wear white.
      very-cramped-tunnel:
        target: Je ve štole hodně těsno?
        english: Is it very cramped in the tunnel?
        responses:
          - target: Ve vláčku ano.
            meaning: On the train, yes.
          - target: Jestli se bojíte, radši nejezděte.
            meaning: If you’re nervous, better not go.
      how-far-mine-train:
        isSmallTalk: true
        target: Jak daleko jede důlní vláček?
        english: How far does the mine train go?
        responses:
          - target: Přes kilometr.
            meaning: Over a kilometre.
          - target: Kus jedeme, pak jdeme pěšky.
            meaning: We ride part way, then walk.
  satlava:
    name: Krčma Šatlava
    scenario: restaurant
    position: [48.8108, 14.3159]
    matchRadiusM: 30
    note: >-
      Meat is grilled over an open fire in the vaults of the old town jail. It is dark, smoky and popular, so book.
    phrases:
      what-grilling-fire-now:
        target: Co se právě griluje na ohni?
        english: What’s grilling on the fire now?
        responses:
          - target: Krkovice a kuře.
            meaning: Pork neck and chicken.
          - target: Kolena budou za chvíli.
            meaning: The knuckles will be ready soon.
      garlic-soup-loaf:
        target: Dám si česnečku v chlebu.
        english: I’ll have the garlic soup in a loaf.
        responses:
          - target: Ten chleba můžete sníst.
            meaning: You can eat the loaf.
          - target: Je hodně sytá, počítejte s tím.
            meaning: It’s very filling, so bear that in mind.
      table-further-from-fire:
        target: Máte stůl dál od ohniště?
        english: Is there a table further from the fire?
        responses:
          - target: Venku v uličce.
            meaning: Outside in the lane.
          - target: Jen tenhle, jinak je plno.
            meaning: Only this one. We’re otherwise full.
      was-town-jail:
        isSmallTalk: true
        target: Tady bývalo městské vězení?
        english: Was this the town jail?
        responses:
          - target: Ano, proto Šatlava.
            meaning: Yes, that’s what Šatlava means.
          - target: Ano, sedíte skoro v cele.
            meaning: Yes, you’re practically in a cell.
  dwau-maryi:
    name: U Dwau Maryí
    scenario: restaurant
    position: [48.8117, 14.316]
    matchRadiusM: 30
    note: >-
      This medieval house on Parkán cooks old Bohemian food with millet, buckwheat and herbs. The riverside benches look straight up at the
      castle.
    phrases:
      old-bohemian-feast-two:
        target: Staročeskou hostinu pro dva, prosím.
        english: The Old Bohemian feast for two, please.
        responses:
          - target: S kuřetem, nebo s uzeným?
            meaning: With chicken or smoked pork?
          - target: Chcete ji s masem, nebo bez?
            meaning: Do you want it with meat or without?
      what-mushroom-kuba:
        target: Co je houbový kuba?
        english: What is mushroom kuba?
        responses:
          - target: Zapečené kroupy s česnekem.
            meaning: Baked barley with garlic.
          - target: Staré vánoční jídlo z krup.
            meaning: An old Christmas dish of barley.
      bench-free-down-by:
        target: Je volná lavice dole u Vltavy?
        english: Is a bench free down by the Vltava?
        responses:
          - target: Ano, projděte domem.
            meaning: Yes, go through the house.
          - target: Teď jen nahoře uvnitř.
            meaning: Only inside upstairs now.
      hot-mead-go-buckwheat:
        target: Můžu k té pohance dostat teplou medovinu?
        english: Could I have hot mead with the buckwheat?
        responses:
          - target: Ano, jeden pohárek?
            meaning: Yes, one cup?
          - target: Ano, nebo bylinkový čaj.
            meaning: Yes, or herbal tea.
  hotel-ruze:
    name: Hotel Růže
    scenario: hotel
    position: [48.8101, 14.3172]
    matchRadiusM: 40
    note: >-
      The hotel occupies a sixteenth-century Jesuit college above the river. Cars need instructions to enter the old town, so ask before you
      drive in.
    phrases:
      may-drive-hotel-through:
        target: Smím k hotelu vjet přes pěší zónu?
        english: May I drive to the hotel through the pedestrian zone?
        responses:
          - target: Jen s povolením, vyřídíme ho.
            meaning: Only with a permit. We’ll arrange it.
          - target: Nejdřív nám zavolejte.
            meaning: Ring us first.
      arrange-timber-raft-trip:
        target: Zařídíte nám plavbu na voru?
        english: Could you arrange a timber raft trip?
        responses:
          - target: Ano, na odpoledne?
            meaning: Yes, for the afternoon?
          - target: Dnes je moc vysoká voda.
            meaning: The river is too high today.
      did-jesuits-live-these:
        isSmallTalk: true
        target: Bydleli v těch pokojích jezuité?
        english: Did Jesuits live in these rooms?
        responses:
          - target: Ano, byla to jejich kolej.
            meaning: Yes, it was their college.
          - target: Ano, ale méně pohodlně.
            meaning: Yes, but less comfortably.
      why-five-petalled-rose:
        isSmallTalk: true
        target: Proč je všude pětilistá růže?
        english: Why is the five-petalled rose everywhere?
        responses:
          - target: Je to znak Rožmberků.
            meaning: It’s the Rosenbergs’ emblem.
          - target: Po ní se jmenujeme.
            meaning: We’re named after it.
  station:
    name: Český Krumlov
    scenario: train_station
    position: [48.8225, 14.317]
    matchRadiusM: 130
    note: >-
      The small station stands on a hill north of the old town, so take a taxi if you have cases for the cobbles. Ask whether your Prague
      train is “přímý”, direct, as most journeys change at České Budějovice. Coaches use a different station.
    phrases:
      through-train-prague-today:
        target: Jede dnes přímý vlak až do Prahy?
        english: Is there a through train to Prague today?
        responses:
          - target: Jeden odpoledne.
            meaning: One in the afternoon.
          - target: Už ne, přestoupíte v Budějovicích.
            meaning: Not now. Change at Budějovice.
      how-long-walk-budejovice:
        answerInput: number
        target: Jak dlouho se jde k Budějovické bráně?
        english: How long is the walk to the Budějovice Gate?
        responses:
          - target: Dvacet minut z kopce.
            meaning: Twenty minutes downhill.
          - target: S kufrem si vezměte taxi.
            meaning: With a suitcase, take a taxi.
      train-stop-zlata-koruna:
        target: Staví ten vlak ve Zlaté Koruně?
        english: Does that train stop at Zlatá Koruna?
        responses:
          - target: Ano, ke klášteru pak sejdete z kopce.
            meaning: Yes, then you walk downhill to the monastery.
          - target: Ten expres ne.
            meaning: The express doesn’t.
      get-lake-lipno-by:
        target: Dostanu se odsud vlakem k Lipnu?
        english: Can I get to Lake Lipno by train from here?
        responses:
          - target: Ano, do Horní Plané.
            meaning: Yes, to Horní Planá.
          - target: K přehradě radši autobusem.
            meaning: For the dam, better take the bus.
