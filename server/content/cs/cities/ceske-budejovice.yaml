name: České Budějovice
countryCode: CZ
position: [48.9745, 14.4743]
radiusKm: 13
venues:
  budvar:
    name: Budějovický Budvar
    englishName: Budweiser Budvar Brewery
    kind: Brewery
    scenario: attraction
    position: [48.9935, 14.4765]
    matchRadiusM: 250
    note: >-
      The state-owned brewery runs tours from its visitor centre north of the old town. Wear closed shoes and bring a layer for the lager
      cellars.
    phrases:
      english-brewery-tour:
        answerInput: time
        target: Kdy začíná exkurze do pivovaru v angličtině?
        english: When does the brewery tour in English start?
        responses:
          - target: Ve dvě, sraz je tady.
            meaning: At two. We meet here.
          - target: Dnes už ne, můžu vás zapsat na zítra.
            meaning: No more today. I can put you down for tomorrow.
      beer-drawn-from-lagering:
        target: Čepuje se na prohlídce z ležáckého tanku?
        english: Is beer drawn from the lagering tank on the tour?
        responses:
          - target: Ano, dole ve sklepě.
            meaning: Yes, down in the cellar.
          - target: Ano, ale jen dospělým.
            meaning: Yes, but only for adults.
      lager-really-mature-ninety:
        isSmallTalk: true
        target: Opravdu ležák zraje devadesát dní?
        english: Does the lager really mature for ninety days?
        responses:
          - target: Ano, ten klasický.
            meaning: Yes, the classic one.
          - target: Ano, a speciál ještě déle.
            meaning: Yes, and the special even longer.
      anything-american-beer:
        isSmallTalk: true
        target: Máte něco společného s tím americkým pivem?
        english: Have you anything to do with the American beer?
        responses:
          - target: Jen spor o jméno.
            meaning: Only a dispute over the name.
          - target: Ne, patříme českému státu.
            meaning: No, we belong to the Czech state.
      where-water-budvar-come:
        isSmallTalk: true
        target: Odkud berete vodu na Budvar?
        english: Where does the water for Budvar come from?
        responses:
          - target: Z vlastních hlubokých studní.
            meaning: From our own deep wells.
          - target: Z hloubky tří set metrů.
            meaning: From a depth of three hundred metres.
  black-tower:
    name: Černá věž
    englishName: Black Tower
    kind: Tower
    scenario: attraction
    position: [48.9756, 14.4757]
    matchRadiusM: 30
    note: >-
      Ask for the “Černá věž”, the sixteenth-century watchtower just off the main square. Steep wooden stairs climb past the bells, so keep
      both hands free and wait on a landing for people coming down. The keeper, the “věžný”, is at the top.
    phrases:
      pay-top-keeper:
        target: Platí se až nahoře u věžného?
        english: Do I pay at the top, at the keeper’s?
        responses:
          - target: Ano, až vystoupáte.
            meaning: Yes, once you’ve climbed up.
          - target: Ano, připravte si drobné.
            meaning: Yes, have some change ready.
      see-hluboka-castle-from:
        target: Je odsud vidět zámek Hluboká?
        english: Can you see Hluboká castle from here?
        responses:
          - target: Ano, na severu.
            meaning: Yes, to the north.
          - target: Jen za jasného počasí.
            meaning: Only in clear weather.
      did-keeper-really-keep:
        isSmallTalk: true
        target: Opravdu tu věžný choval kozu?
        english: Did the keeper really keep a goat up here?
        responses:
          - target: Ano, kvůli mléku.
            meaning: Yes, for the milk.
          - target: Prý i husy.
            meaning: Geese too, they say.
      what-biggest-bell-called:
        isSmallTalk: true
        target: Jak se jmenuje největší zvon?
        english: What is the biggest bell called?
        responses:
          - target: Bumerin.
            meaning: Bumerin.
          - target: Je to na ceduli u schodů.
            meaning: It’s on the sign by the stairs.
  masne-kramy:
    name: Masné krámy
    scenario: beer_hall
    position: [48.9759, 14.4735]
    matchRadiusM: 35
    note: >-
      The town’s Renaissance butchers’ hall is now Budvar’s flagship pub. The old stalls form alcoves along both sides; book one for dinner.
    phrases:
      one-krausened-budvar-lager:
        target: Jeden kroužkovaný ležák.
        english: One kräusened Budvar lager.
        responses:
          - target: Ten je tu nejlepší.
            meaning: That’s the best one here.
          - target: Velký? Hned to bude.
            meaning: A large one? Coming up.
      what-krausened-beer-mean:
        target: Co je to kroužkované pivo?
        english: What is kräusened beer?
        responses:
          - target: Přidává se do něj mladé pivo.
            meaning: Young beer is added to it.
          - target: Má v sobě živé kvasnice.
            meaning: It has live yeast in it.
      south-bohemian-carp:
        target: Máte jihočeského kapra?
        english: Do you have South Bohemian carp?
        responses:
          - target: Ano, smaženého.
            meaning: Yes, fried.
          - target: Dnes jen candáta.
            meaning: Only pike-perch today.
      was-meat-sold-those:
        isSmallTalk: true
        target: Prodávalo se v těch výklencích maso?
        english: Was meat sold in those alcoves?
        responses:
          - target: Ano, každý řezník měl svůj.
            meaning: Yes, each butcher had his own.
          - target: Ano, po celá staletí.
            meaning: Yes, for centuries.
  square:
    name: Náměstí Přemysla Otakara II.
    englishName: Přemysl Otakar II Square
    kind: Square
    scenario: outdoor_sight
    position: [48.9745, 14.4743]
    matchRadiusM: 80
    note: >-
      Arcades surround one of the country’s largest squares; “u Samsona”, by the fountain, is the place to meet. Ask at the tourist office
      in the blue town hall about tours of the building. Legend says not to step over the Wandering Stone at night.
    phrases:
      visit-town-hall-dragons:
        target: Dá se jít na prohlídku té modré radnice?
        english: Can I take a tour of the blue town hall?
        responses:
          - target: V létě jsou prohlídky.
            meaning: There are tours in summer.
          - target: Zeptejte se dole v infocentru.
            meaning: Ask at the tourist office downstairs.
      where-wandering-stone:
        target: Kde je bludný kámen?
        english: Where is the Wandering Stone?
        responses:
          - target: Kousek od kašny, má na sobě křížek.
            meaning: Near the fountain. It has a cross on it.
          - target: Hledejte kulatý kámen v dlažbě.
            meaning: Look for a rounded stone in the paving.
      what-happens-if-step:
        isSmallTalk: true
        target: Co se stane, když ho večer překročím?
        english: What happens if I step over it at night?
        responses:
          - target: Prý netrefíte domů.
            meaning: They say you won’t find your way home.
          - target: Budete bloudit až do rána.
            meaning: You’ll wander until morning.
      samson-fountain-original:
        isSmallTalk: true
        target: Je Samson na kašně originál?
        english: Is the Samson on the fountain the original?
        responses:
          - target: Ne, tohle je kopie.
            meaning: No, this is a copy.
          - target: Původní je schovaný pod střechou.
            meaning: The original is kept indoors.
  hluboka:
    name: Státní zámek Hluboká
    englishName: Hluboká Castle
    kind: Castle
    scenario: museum
    position: [49.0511, 14.4416]
    matchRadiusM: 180
    note: >-
      The Schwarzenbergs rebuilt this white castle in English Gothic style, a steep walk above the village. Interiors are guided, so name
      your route first: “reprezentační pokoje” are the state rooms. If the tour is in Czech, ask for help in English before it leaves.
    phrases:
      which-route-has-carved:
        target: Na které trase je vyřezávaná knihovna?
        english: Which route has the carved library?
        responses:
          - target: V reprezentačních pokojích.
            meaning: The state rooms.
          - target: Na hlavní, v zimě se tam nechodí.
            meaning: The main one. It isn’t shown in winter.
      see-castle-kitchen-too:
        target: Chtěli bychom vidět i zámeckou kuchyni.
        english: We’d like to see the castle kitchen too.
        responses:
          - target: To je samostatný okruh.
            meaning: That’s a separate tour.
          - target: Další skupina jde ve dvě.
            meaning: The next group goes at two.
      hluboka-modelled-windsor:
        isSmallTalk: true
        target: Je Hluboká postavená podle Windsoru?
        english: Is Hluboká modelled on Windsor?
        responses:
          - target: Ano, kněžna milovala Anglii.
            meaning: Yes, the princess loved England.
          - target: Byl to hlavní vzor.
            meaning: That was the main model.
      why-raven-head-door:
        isSmallTalk: true
        target: Proč je na klice havran a lidská hlava?
        english: Why does the door handle show a raven and a human head?
        responses:
          - target: Je to z rodového erbu.
            meaning: It’s from the family arms.
          - target: Připomíná vítězství nad Turky.
            meaning: It recalls a victory over the Turks.
  ales-gallery:
    name: Alšova jihočeská galerie
    englishName: Aleš South Bohemian Gallery
    scenario: museum
    position: [49.0518, 14.4415]
    matchRadiusM: 45
    note: >-
      The regional gallery occupies Hluboká’s former riding school, so ask for the “jízdárna”. Buy a ticket at its own desk, as the castle’s
      is not valid. You go round without a guide, which suits a long wait for a castle tour.
    phrases:
      castle-ticket-valid-here:
        target: Platí u vás vstupenka ze zámku?
        english: Is the castle ticket valid here?
        responses:
          - target: Ne, máme vlastní vstupné.
            meaning: No, we have our own ticket.
          - target: Ne, ale nemusíte čekat na průvodce.
            meaning: No, but you needn’t wait for a guide.
      gallery-former-riding-school:
        target: Je galerie v bývalé jízdárně?
        english: Is the gallery in the former riding school?
        responses:
          - target: Ano, za zimní zahradou.
            meaning: Yes, beyond the conservatory.
          - target: Ano, stojíte přímo v ní.
            meaning: Yes, you’re standing in it.
      south-bohemian-gothic-madonnas:
        target: Vystavujete jihočeské gotické madony?
        english: Are the South Bohemian Gothic Madonnas on show?
        responses:
          - target: Ano, ve stálé expozici.
            meaning: Yes, in the permanent display.
          - target: Teď jen výběr.
            meaning: Only a selection at present.
      anything-by-mikolas-ales:
        target: Máte tu něco od Mikoláše Alše?
        english: Have you anything by Mikoláš Aleš?
        responses:
          - target: Ve sbírce ano, ale teď to není vystavené.
            meaning: In the collection, yes, but it isn’t on show now.
          - target: Podívejte se do katalogu.
            meaning: Have a look in the catalogue.
  south-bohemian-museum:
    name: Jihočeské muzeum
    englishName: South Bohemian Museum
    scenario: museum
    position: [48.9724, 14.479]
    matchRadiusM: 55
    note: >-
      This neo-Renaissance museum covers the region’s nature, fishponds and folk life. Ask for the “stálá expozice” to see the permanent
      displays. The horse-drawn railway, the “koněspřežka”, has a separate branch; check at the desk that it is open before walking over.
    phrases:
      where-keep-moldavites:
        target: Kde máte vltavíny?
        english: Where do you keep the moldavites?
        responses:
          - target: V přírodovědné části.
            meaning: In the natural history section.
          - target: Ve vitríně s minerály.
            meaning: In the minerals case.
      anything-horse-railway-linz:
        target: Je tu něco o koněspřežce do Lince?
        english: Is there anything on the horse railway to Linz?
        responses:
          - target: Má vlastní muzeum v Mánesově ulici.
            meaning: It has its own museum on Mánesova Street.
          - target: Tady jen málo.
            meaning: Only a little here.
      interested-history-fishponds:
        target: Zajímá mě historie rybníků.
        english: I’m interested in the history of the fishponds.
        responses:
          - target: Začněte v prvním patře.
            meaning: Start on the first floor.
          - target: Pak jeďte i do Třeboně.
            meaning: Then go to Třeboň as well.
      folk-costumes-from-blata:
        target: Máte blatské kroje?
        english: Do you have folk costumes from the Blata region?
        responses:
          - target: Ano, v národopisu.
            meaning: Yes, in the ethnography section.
          - target: Ano, i s výšivkami.
            meaning: Yes, with the embroidery.
  station:
    name: České Budějovice
    scenario: train_station
    position: [48.9745, 14.4885]
    matchRadiusM: 180
    note: >-
      Locals shorten the city to “Budějovice” or “Budějce”. Say “autobusové nádraží” if you need a coach, as those leave from the roof of
      the shopping centre across the road. For the main square, follow pedestrian Lannova třída.
    phrases:
      when-local-train-krumlov:
        answerInput: time
        target: Kdy jede motorák do Krumlova?
        english: When is the local train to Krumlov?
        responses:
          - target: Za čtyřicet minut.
            meaning: In forty minutes.
          - target: Autobusem tam budete dřív.
            meaning: You’ll get there sooner by bus.
      bus-station-really-roof:
        target: Je autobusové nádraží opravdu na střeše?
        english: Is the bus station really on a roof?
        responses:
          - target: Ano, na střeše obchodního centra.
            meaning: Yes, on the roof of the shopping centre.
          - target: Ano, vyjeďte po eskalátoru.
            meaning: Yes, take the escalator.
      train-go-through-linz:
        target: Jede ten vlak až do Lince?
        english: Does that train go through to Linz?
        responses:
          - target: Ano, přímo.
            meaning: Yes, direct.
          - target: Ne, na hranici přestoupíte.
            meaning: No, you change at the border.
      hluboka-station-far-from:
        target: Je nádraží v Hluboké daleko od zámku?
        english: Is Hluboká station far from the castle?
        responses:
          - target: Ano, asi tři kilometry.
            meaning: Yes, about three kilometres.
          - target: Dost, lepší je autobus.
            meaning: Quite. The bus is better.
  zvon:
    name: Grandhotel Zvon
    scenario: hotel
    position: [48.9746, 14.4757]
    matchRadiusM: 35
    note: >-
      The Bell occupies three old houses on the main square. Ask for a room “s výhledem na náměstí” if you want to face the square.
    phrases:
      window-face-samson-fountain:
        target: Je z okna vidět Samsonova kašna?
        english: Can you see the Samson Fountain from the window?
        responses:
          - target: Ano, okna vedou přímo na náměstí.
            meaning: Yes, the windows look right onto the square.
          - target: Ne, ale můžu vás přestěhovat.
            meaning: No, but I can move you.
      hear-black-tower-bells:
        target: Jsou v noci slyšet zvony z Černé věže?
        english: Can you hear the Black Tower bells at night?
        responses:
          - target: Se zavřeným oknem skoro ne.
            meaning: Hardly, with the window shut.
          - target: Spíš až ráno.
            meaning: More in the morning.
      arrange-trip-holasovice:
        target: Zařídíte nám výlet do Holašovic?
        english: Could you arrange a trip to Holašovice?
        responses:
          - target: Ano, s řidičem?
            meaning: Yes, with a driver?
          - target: Najdu vám autobus.
            meaning: I’ll find you a bus.
      which-three-houses-am:
        isSmallTalk: true
        target: Ve kterém z těch tří domů bydlím?
        english: Which of the three houses am I in?
        responses:
          - target: V prostředním.
            meaning: The middle one.
          - target: V rohovém, dovedu vás tam.
            meaning: The corner one. I’ll take you.
