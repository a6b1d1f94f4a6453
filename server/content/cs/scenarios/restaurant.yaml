note: >-
  Greet the staff with “Dobrý den” and avoid tables marked “Réservé”. Weekday lunch menus are cheap and sell out, and side dishes are often
  ordered separately. Ask for the bill, then say the total you want to pay, adding up to ten per cent.
sections:
  Arriving:
    reservation:
      speakerRole: staff
      target: Máte rezervaci?
      english: Do you have a reservation?
      responses:
        - target: Ano, {time}.
          meaning: Yes, {time}.
          slots: {time: for_time}
        - target: Nemáme. Vadí to?
          meaning: We don’t. Is that a problem?
    table-two:
      intent: ask_table
      target: Stůl {people}, prosím.
      english: A table {people}, please.
      slots: {people: for_people}
      responses:
        - target: Pojďte za mnou.
          meaning: Follow me.
        - target: Máme bohužel plno.
          meaning: I’m afraid we’re full.
    book-table-tomorrow-evening:
      target: Chtěl bych si zamluvit stůl na zítra večer.
      feminineForm: Chtěla bych si zamluvit stůl na zítra večer.
      english: I’d like to book a table for tomorrow evening.
      responses:
        - target: Pro kolik osob?
          meaning: For how many people?
          answers:
            - target: '{people}.'
              english: '{people}.'
              slots: {people: for_people}
            - target: Jen pro mě.
              english: Just for me.
        - target: Volno je až od osmi.
          meaning: There’s nothing free until eight.
    book-table:
      intent: book_table
      target: Chtěl bych si rezervovat stůl {people} {day} {time}.
      feminineForm: Chtěla bych si rezervovat stůl {people} {day} {time}.
      english: I’d like to book a table {people} {day} {time}.
      slots: {people: for_people, day: for_day=tomorrow, time: for_time}
      responses:
        - target: Na jaké jméno?
          meaning: In what name?
          answers:
            - target: Na jméno {name}.
              english: In the name of {name}.
              slots: {name: surname}
            - target: Napíšu vám to.
              english: I’ll write it down for you.
        - target: V tu dobu máme bohužel plno.
          meaning: I’m afraid we’re full at that time.
    kitchen-still-open:
      intent: ask_kitchen_open
      target: Vaříte ještě?
      english: Is the kitchen still open?
      responses:
        - target: Ano, do deseti.
          meaning: Yes, until ten.
        - target: Už máme jen studená jídla.
          meaning: We only have cold dishes now.
    how-long-wait-table:
      answerInput: number
      target: Jak dlouho se čeká na stůl?
      english: How long is the wait for a table?
      responses:
        - target: Asi čtvrt hodiny.
          meaning: About a quarter of an hour.
        - target: Dnes se už nic neuvolní.
          meaning: Nothing will come free today.
    high-chair:
      intent: ask_high_chair
      target: Máte dětskou židličku?
      english: Do you have a high chair?
      responses:
        - target: Hned ji přinesu.
          meaning: I’ll bring it right away.
        - target: Obě jsou obsazené.
          meaning: Both are taken.
    come-dog:
      target: Můžeme dovnitř se psem?
      english: Can we come in with a dog?
      responses:
        - target: Jistě, přinesu mu vodu.
          meaning: Certainly, I’ll bring it some water.
        - target: Jen na zahrádku.
          meaning: Only on the terrace.
    state-table-booking:
      intent: state_table_booking
      target: Mám rezervaci na jméno {name}.
      english: I’ve booked a table in the name of {name}.
      slots: {name: surname}
      responses:
        - target: Ano, váš stůl je připravený.
          meaning: Yes, your table is ready.
        - target: Nemůžu to najít, ale místo máme.
          meaning: I can’t find it, but we have room.
    ask-sit-outside:
      intent: ask_sit_outside
      target: Můžeme si sednout na zahrádku?
      english: Can we sit outside?
      responses:
        - target: Jistě, vyberte si stůl.
          meaning: Certainly, choose a table.
        - target: Venku je bohužel plno.
          meaning: I’m afraid it’s full outside.
    ask-wheelchair-table:
      intent: ask_wheelchair_table
      target: Máte stůl, kam se vejde invalidní vozík?
      english: Do you have a table with room for a wheelchair?
      responses:
        - target: Ano, odnesu jednu židli.
          meaning: Yes, I’ll take a chair away.
        - target: Jen na zahrádce, dovnitř vedou schody.
          meaning: Only on the terrace. There are steps to get inside.
    state-dining-alone:
      intent: state_dining_alone
      target: Jsem tu sám.
      feminineForm: Jsem tu sama.
      english: It’s just me.
      responses:
        - target: Posaďte se, kam chcete.
          meaning: Sit wherever you like.
        - target: Teď máme bohužel plno.
          meaning: I’m afraid we’re full at the moment.
  The menu:
    ask-menu:
      intent: ask_menu
      target: Jídelní lístek, prosím.
      english: The menu, please.
      responses:
        - target: Tady je. Zatím něco k pití?
          meaning: Here it is. Anything to drink meanwhile?
          answers:
            - target: '{beers}, prosím.'
              english: '{beers}, please.'
              slots: {beers: beers}
            - target: Jen vodu, prosím.
              english: Just water, please.
        - target: Denní nabídka je na tabuli.
          meaning: Today’s dishes are on the board.
    menu-english:
      intent: ask_english_menu
      target: Máte jídelní lístek v angličtině?
      english: Is there a menu in English?
      responses:
        - target: Ano, tady je.
          meaning: Yes, here it is.
        - target: Ne, ale přeložím vám to.
          meaning: No, but I’ll translate for you.
    lunch-menu-still:
      intent: ask_set_menu
      target: Platí ještě polední menu?
      english: Is the lunch menu still on?
      responses:
        - target: Ano, do dvou.
          meaning: Yes, until two.
        - target: Už je vyprodané.
          meaning: It has sold out.
    what-today-soup:
      target: Jaká je dnes polévka?
      english: What’s today’s soup?
      responses:
        - target: Bramboračka s houbami.
          meaning: Potato soup with mushrooms.
        - target: Vývar s nudlemi.
          meaning: Broth with noodles.
    which-czech-dish-recommend:
      intent: ask_recommendation
      target: Co doporučujete z české kuchyně?
      english: Which Czech dish do you recommend?
      responses:
        - target: Svíčkovou, ta je výborná.
          meaning: The beef in cream sauce. It’s excellent.
        - target: Jestli máte hlad, tak kachnu.
          meaning: If you’re hungry, the duck.
    side-dish-included:
      target: Je příloha v ceně?
      english: Is the side dish included?
      responses:
        - target: U hotových jídel ano.
          meaning: With the dishes of the day, yes.
        - target: Ne, platí se zvlášť.
          meaning: No, it’s charged separately.
    half-portions:
      target: Děláte poloviční porce?
      english: Do you do half portions?
      responses:
        - target: Ano, jsou o třetinu levnější.
          meaning: Yes, they’re a third cheaper.
        - target: Jen pro děti.
          meaning: Only for children.
    spicy:
      intent: ask_dish_spicy
      target: Je to pálivé?
      english: Is it spicy?
      responses:
        - target: Jen trochu.
          meaning: Only a little.
        - target: Dost, jsou v tom feferonky.
          meaning: Quite. It has chillies in it.
    what-quickest:
      target: Co bude nejrychleji?
      english: What will be quickest?
      responses:
        - target: Guláš, ten je hned.
          meaning: The goulash, that’s ready now.
        - target: Všechno trvá tak půl hodiny.
          meaning: Everything takes about half an hour.
    ask-more-time-to-order:
      intent: ask_more_time_to_order
      target: Ještě chvilku, prosím.
      english: We need a few more minutes, please.
      responses:
        - target: Jistě, přijdu za chvíli.
          meaning: Certainly, I’ll come back in a bit.
        - target: Kuchyně ale brzy zavírá.
          meaning: The kitchen closes soon, though.
    ask-contains-sugar:
      intent: ask_contains_sugar
      target: Je v tom cukr?
      english: Is there sugar in this?
      responses:
        - target: Ano, cukr v tom je.
          meaning: Yes, there’s sugar in it.
        - target: Ne, cukr do toho nedáváme.
          meaning: No, we don’t put sugar in it.
        - target: Zeptám se v kuchyni.
          meaning: I’ll ask in the kitchen.
  Ordering:
    what-drink:
      speakerRole: staff
      target: Co to bude k pití?
      english: What will it be to drink?
      responses:
        - target: Jedno malé pivo.
          meaning: One small beer.
        - target: Neperlivou vodu, prosím.
          meaning: Still water, please.
    chosen:
      speakerRole: staff
      target: Máte vybráno?
      english: Have you chosen?
      responses:
        - target: Ano, dám si tohle.
          meaning: Yes, I’ll have this.
        - target: Ještě ne, děkuji.
          meaning: Not yet, thank you.
        - target: Jednou {dish}, prosím.
          meaning: One order of {dish}, please.
          slots: {dish: dish}
    beef-cream-sauce:
      target: Dám si svíčkovou.
      english: I’ll have the beef in cream sauce.
      responses:
        - target: Čtyři knedlíky stačí?
          meaning: Are four dumplings enough?
          answers:
            - target: Ano, stačí.
              english: Yes, they are.
            - target: Dejte mi šest.
              english: Give me six.
        - target: Ta už došla, máme guláš.
          meaning: That’s finished. We have goulash.
    one-roast-pork-dumplings:
      target: Jednou vepřo knedlo zelo.
      english: One roast pork with dumplings and cabbage.
      responses:
        - target: Bílé zelí, nebo červené?
          meaning: White cabbage or red?
          answers:
            - target: Bílé.
              english: White.
            - target: Červené.
              english: Red.
        - target: Knedlík houskový, nebo bramborový?
          meaning: Bread dumplings or potato ones?
          answers:
            - target: Houskový.
              english: Bread dumplings.
            - target: Bramborový.
              english: Potato dumplings.
    schnitzel-potato-salad:
      target: Prosím řízek s bramborovým salátem.
      english: Schnitzel with potato salad, please.
      responses:
        - target: Kuřecí, nebo vepřový?
          meaning: Chicken or pork?
          answers:
            - target: Kuřecí.
              english: Chicken.
            - target: Vepřový.
              english: Pork.
        - target: Salát není, může být kaše?
          meaning: There’s no salad. Will mash do?
          answers:
            - target: Ano, může.
              english: Yes, it will.
            - target: Radši hranolky.
              english: I’d prefer chips.
    fried-cheese:
      target: Pro mě smažený sýr.
      english: Fried cheese for me.
      responses:
        - target: S hranolky a tatarkou?
          meaning: With chips and tartare sauce?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Radši s bramborem.
              english: With potatoes, preferably.
        - target: Eidam, nebo hermelín?
          meaning: Edam or Camembert-style?
          answers:
            - target: Eidam.
              english: Edam.
            - target: Hermelín.
              english: Camembert-style.
    which-side-dish:
      speakerRole: staff
      target: Jakou přílohu?
      english: Which side dish?
      responses:
        - target: Vařené brambory.
          meaning: Boiled potatoes.
        - target: Jen zeleninový salát.
          meaning: Just a vegetable salad.
    tap-water:
      intent: ask_tap_water
      target: Můžeme dostat vodu z kohoutku?
      english: Could we have tap water?
      responses:
        - target: Ano, džbán je za třicet.
          meaning: Yes, a jug is thirty crowns.
        - target: Máme jen balenou.
          meaning: We only have bottled.
    order-dish:
      intent: order_dish
      target: Jednou {dish}, prosím.
      english: One order of {dish}, please.
      slots: {dish: dish}
      responses:
        - target: Ano. Ještě něco?
          meaning: Yes. Anything else?
          answers:
            - target: To je všechno, děkuji.
              english: That’s all, thank you.
            - target: Ještě jednou to samé.
              english: One more of the same.
        - target: To dnes bohužel nemáme.
          meaning: I’m afraid we don’t have that today.
    order-bottled-water:
      intent: order_bottled_water
      target: Lahev neperlivé vody, prosím.
      english: A bottle of still water, please.
      responses:
        - target: Malou, nebo velkou?
          meaning: Small or large?
          answers:
            - target: Malou.
              english: Small.
            - target: Velkou.
              english: Large.
        - target: Máme jen jemně perlivou.
          meaning: We only have lightly sparkling.
  Special requests:
    order-without-food:
      intent: order_without_food
      target: '{food}, prosím.'
      english: '{food}, please.'
      slots: {food: without_food}
      responses:
        - target: Jistě, řeknu to v kuchyni.
          meaning: Certainly, I’ll tell the kitchen.
        - target: To nejde, už je to hotové.
          meaning: We can’t. It’s already made.
    sauce-side:
      intent: ask_sauce_on_side
      target: Omáčku prosím zvlášť.
      english: Sauce on the side, please.
      responses:
        - target: Dám ji do misky.
          meaning: I’ll put it in a bowl.
        - target: To nejde, maso je v ní.
          meaning: We can’t. The meat is in it.
    order-meat-well-done:
      intent: order_meat_well_done
      target: Propečené, prosím.
      english: Well done, please.
      responses:
        - target: Dobře, bude to trvat trochu déle.
          meaning: All right, it’ll take a little longer.
        - target: Píšu si to.
          meaning: I’m noting that down.
    order-meat-medium-rare:
      intent: order_meat_medium_rare
      target: Medium rare, prosím.
      english: Medium rare, please.
      responses:
        - target: Jistě, uprostřed bude ještě červené.
          meaning: Certainly, it will still be red in the middle.
        - target: Tohle maso děláme jen propečené.
          meaning: We only serve this meat well done.
    ask-plain-child-dish:
      intent: ask_plain_child_dish
      target: Uděláte pro dítě něco jednoduchého?
      english: Could you make something plain for my child?
      responses:
        - target: Třeba kuřecí plátek s rýží.
          meaning: Perhaps a chicken fillet with rice.
        - target: Můžu nabídnout jen samotnou přílohu.
          meaning: I can only offer a side dish on its own.
    order-to-share:
      intent: order_to_share
      target: O tohle se rozdělíme.
      english: We’d like to share this.
      responses:
        - target: Přinesu talíř navíc.
          meaning: I’ll bring an extra plate.
        - target: Dám to doprostřed stolu.
          meaning: I’ll put it in the middle of the table.
    ask-little-salt:
      intent: ask_little_salt
      target: Co nejméně soli, prosím.
      english: As little salt as possible, please.
      responses:
        - target: Řeknu to v kuchyni.
          meaning: I’ll tell the kitchen.
        - target: Tohle už je bohužel osolené.
          meaning: I’m afraid this is already salted.
    ask-move-chair:
      intent: ask_move_chair
      target: Můžete prosím dát tuhle židli pryč?
      english: Could you take this chair away, please?
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: U vedlejšího stolu je víc místa.
          meaning: There’s more room at the next table.
    ask-dog-water:
      intent: ask_dog_water
      target: Můžu poprosit o vodu pro psa?
      english: Could my dog have some water?
      responses:
        - target: Hned přinesu misku.
          meaning: I’ll bring a bowl right away.
        - target: Miska je u dveří.
          meaning: There’s a bowl by the door.
    order-plain-pasta:
      intent: order_plain_pasta
      target: Jen samotné těstoviny nebo rýži, bez omáčky, prosím.
      english: Plain pasta or rice, with no sauce, please.
      responses:
        - target: Samozřejmě.
          meaning: Of course.
        - target: Máme jen rýži.
          meaning: We only have rice.
    ask-salad-instead:
      intent: ask_salad_instead
      target: Můžu místo přílohy dostat zeleninový salát?
      english: Could I have salad instead of the side dish?
      responses:
        - target: Ano, za příplatek.
          meaning: Yes, for an extra charge.
        - target: To bohužel nejde.
          meaning: I’m afraid that isn’t possible.
  During the meal:
    did-enjoy:
      speakerRole: staff
      target: Chutnalo vám?
      english: Did you enjoy it?
      responses:
        - target: Bylo to výborné.
          meaning: It was excellent.
        - target: Ano, ale bylo toho moc.
          meaning: Yes, but there was too much.
    two-extra-dumplings:
      target: Můžu poprosit o dva knedlíky navíc?
      english: Could I have two extra dumplings?
      responses:
        - target: Jistě, i trochu omáčky?
          meaning: Certainly. A little sauce too?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Už máme jen chleba.
          meaning: We only have bread left.
    one-set-cutlery-short:
      target: Chybí nám jeden příbor.
      english: We’re one set of cutlery short.
      responses:
        - target: Pardon, hned ho donesu.
          meaning: Sorry, I’ll fetch it now.
        - target: Příbory jsou v košíku.
          meaning: The cutlery is in the basket.
    bring-extra-plate:
      target: Přinesete nám talíř navíc?
      english: Could you bring us an extra plate?
      responses:
        - target: Jistě, i příbor?
          meaning: Certainly. Cutlery too?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
        - target: Malý, nebo velký?
          meaning: Small or large?
          answers:
            - target: Malý.
              english: Small.
            - target: Velký.
              english: Large.
    what-dessert:
      target: Co máte jako dezert?
      english: What is there for dessert?
      responses:
        - target: Lívance s borůvkami.
          meaning: Thick little pancakes with bilberries.
        - target: Už jen zmrzlinu.
          meaning: Only ice cream now.
    little-more-bread:
      intent: ask_more_bread
      target: Ještě trochu chleba, prosím.
      english: A little more bread, please.
      responses:
        - target: Hned ho přinesu.
          meaning: I’ll bring it right away.
        - target: Už máme jen housky.
          meaning: We only have rolls left.
    pack-rest-take-away:
      intent: ask_pack_leftovers
      target: Zabalíte mi zbytek s sebou?
      english: Could you pack the rest to take away?
      responses:
        - target: Ano, krabička je za deset korun.
          meaning: Yes, the box is ten crowns.
        - target: I tu omáčku?
          meaning: The sauce as well?
          answers:
            - target: Ano, prosím.
              english: Yes, please.
            - target: Ne, děkuji.
              english: No, thank you.
    ask-cutlery:
      intent: ask_cutlery
      target: Můžu dostat nůž a vidličku?
      english: Could I have a knife and fork?
      responses:
        - target: Promiňte, hned je přinesu.
          meaning: Sorry, I’ll bring them now.
        - target: Jsou ve stojánku na stole.
          meaning: They’re in the holder on the table.
    praise-food:
      intent: praise_food
      target: Bylo to vynikající!
      english: That was delicious!
      responses:
        - target: Děkuji, vyřídím to kuchaři.
          meaning: Thank you, I’ll tell the cook.
        - target: To nás těší.
          meaning: We’re glad to hear it.
  Paying:
    pay:
      intent: ask_bill
      target: Zaplatíme, prosím.
      english: We’d like to pay, please.
      responses:
        - target: Hned jsem u vás.
          meaning: I’ll be right with you.
        - target: Kartou, nebo hotově?
          meaning: Card or cash?
          answers:
            - target: Kartou.
              english: By card.
            - target: Hotově.
              english: In cash.
    together-separately:
      speakerRole: staff
      target: Dohromady, nebo zvlášť?
      english: Together or separately?
      responses:
        - target: Všechno dohromady.
          meaning: All together.
        - target: Každý zvlášť.
          meaning: Each separately.
    service-included:
      intent: ask_service_included
      target: Je v ceně obsluha?
      english: Is service included?
      responses:
        - target: Spropitné je na vás.
          meaning: The tip is up to you.
        - target: Ano, je to na účtu.
          meaning: Yes, it’s on the bill.
    tip-by-card:
      target: Můžu dát spropitné kartou?
      english: Can I tip by card?
      responses:
        - target: Ano, kolik mám zadat?
          meaning: Yes, what total shall I enter?
          answers:
            - target: Zadejte {sum}.
              english: Enter {sum}.
              slots: {sum: small_sum=500}
            - target: Přidejte deset procent.
              english: Add ten per cent.
        - target: Radši v hotovosti.
          meaning: Preferably in cash.
    fine-keep-change:
      target: To je v pořádku, drobné si nechte.
      english: That’s fine, keep the change.
      responses:
        - target: Děkuji, přijďte zas.
          meaning: Thank you, come again.
        - target: Díky, hezký večer.
          meaning: Thanks, have a nice evening.
    ask-split-bill:
      intent: ask_split_bill
      target: Můžeme platit každý zvlášť?
      english: Can we pay separately?
      responses:
        - target: Jistě, řekněte mi, co kdo měl.
          meaning: Certainly, tell me who had what.
        - target: U skupin účet nedělíme.
          meaning: We don’t split the bill for groups.
  Problems:
    didn-order:
      intent: report_wrong_order
      target: Tohle jsme si neobjednali.
      english: We didn’t order this.
      responses:
        - target: Pardon, to patří vedle.
          meaning: Sorry, that’s for the next table.
        - target: A co to mělo být?
          meaning: And what should it have been?
          answers:
            - target: '{dish}.'
              english: '{dish}.'
              slots: {dish: dish}
            - target: Ukážu vám to v jídelním lístku.
              english: I’ll show you on the menu.
    meat-isn-cooked-through:
      intent: report_undercooked
      target: To maso není propečené.
      english: The meat isn’t cooked through.
      responses:
        - target: Vrátím to do kuchyně.
          meaning: I’ll take it back to the kitchen.
        - target: Chcete radši něco jiného?
          meaning: Would you prefer something else?
          answers:
            - target: Ano, přineste mi jídelní lístek.
              english: Yes, bring me the menu.
            - target: Ne, stačí to dopéct.
              english: No, just cook it a bit more.
    been-waiting-long-time:
      intent: report_food_waiting
      target: Na jídlo čekáme už dlouho.
      english: We’ve been waiting a long time for the food.
      responses:
        - target: Zeptám se kuchaře.
          meaning: I’ll ask the chef.
        - target: Omlouvám se, ještě pět minut.
          meaning: I’m sorry, five more minutes.
    what-item-bill:
      target: Co je tahle položka na účtu?
      english: What is this item on the bill?
      responses:
        - target: To je pečivo.
          meaning: That’s the bread.
        - target: To je chyba, opravím to.
          meaning: That’s a mistake. I’ll correct it.
    charge-bread-table:
      target: Platí se to pečivo na stole?
      english: Is there a charge for the bread on the table?
      responses:
        - target: Jen to, co sníte.
          meaning: Only for what you eat.
        - target: Ne, to je zdarma.
          meaning: No, that’s free.
    report-bill-error:
      intent: report_bill_error
      target: Myslím, že je v účtu chyba.
      english: I think there’s a mistake in the bill.
      responses:
        - target: Projdeme to spolu.
          meaning: Let’s go through it together.
        - target: Máte pravdu, omlouvám se.
          meaning: You’re right, I’m sorry.
    apologise-for-mess:
      intent: apologise_for_mess
      target: Omlouvám se za ten nepořádek.
      english: Sorry about the mess.
      responses:
        - target: Nic se nestalo.
          meaning: No harm done.
        - target: Nechte to, já to uklidím.
          meaning: Leave it, I’ll clear it up.
