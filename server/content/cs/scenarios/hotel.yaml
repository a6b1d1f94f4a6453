note: Begin with “Dobrý den” and have your passport ready, as hotels must register foreign guests. A small local tax is often collected separately. The ground floor is “přízemí”, and night-time quiet runs from ten until six.
sections:
  Checking in:
    room-booked:
      target: Mám u vás rezervovaný pokoj.
      english: I have a room booked with you.
      responses:
        - target: Na jaké jméno?
          meaning: In what name?
        - target: Ukážete mi potvrzení?
          meaning: Could you show me the confirmation?
    passport:
      speakerRole: staff
      target: Poprosím vás o pas.
      english: Your passport, please.
      responses:
        - target: Tady je.
          meaning: Here it is.
        - target: Stačí občanský průkaz?
          meaning: Will an identity card do?
    fill-sign-here:
      speakerRole: staff
      target: Vyplňte to a tady se podepište.
      english: Fill this in and sign here.
      responses:
        - target: Máte pero?
          meaning: Do you have a pen?
        - target: Co mám napsat sem?
          meaning: What should I write here?
    room-tonight:
      target: Máte na dnešek volný pokoj?
      english: Do you have a room for tonight?
      responses:
        - target: Pro kolik osob?
          meaning: For how many people?
        - target: Máme plně obsazeno.
          meaning: We’re fully booked.
    how-much-one-night:
      target: Kolik stojí jedna noc?
      english: How much is one night?
      responses:
        - target: Dva tisíce se snídaní.
          meaning: Two thousand with breakfast.
        - target: Záleží na pokoji.
          meaning: It depends on the room.
    check-now:
      target: Můžeme se ubytovat už teď?
      english: Can we check in now?
      responses:
        - target: Ano, pokoj je připravený.
          meaning: Yes, the room is ready.
        - target: Až od dvou hodin.
          meaning: Not until two o’clock.
    twin-beds:
      target: Chtěli bychom oddělené postele.
      english: We’d like twin beds.
      responses:
        - target: Dáme je od sebe.
          meaning: We’ll move them apart.
        - target: Zbyla jen manželská postel.
          meaning: There’s only a double left.
    quiet-room-facing-courtyard:
      target: Máte tichý pokoj do dvora?
      english: Is there a quiet room facing the courtyard?
      responses:
        - target: Ano, ve třetím patře.
          meaning: Yes, on the third floor.
        - target: Až od zítřka.
          meaning: Not until tomorrow.
    put-cot-room:
      target: Dáte nám do pokoje dětskou postýlku?
      english: Could you put a cot in our room?
      responses:
        - target: Ano, je zdarma.
          meaning: Yes, it’s free.
        - target: Jen do většího pokoje.
          meaning: Only in a larger room.
    also-tourist-tax-pay:
      speakerRole: staff
      target: Ještě se platí poplatek z pobytu.
      english: There’s also the tourist tax to pay.
      responses:
        - target: Kolik to dělá?
          meaning: How much is that?
        - target: Můžu až při odjezdu?
          meaning: Can I pay when I leave?
    lift:
      target: Je tu výtah?
      english: Is there a lift?
      responses:
        - target: Vpravo za recepcí.
          meaning: On the right, behind reception.
        - target: Není, pomůžu vám s kufry.
          meaning: No. I’ll help with your cases.
    where-park:
      target: Kde můžu zaparkovat?
      english: Where can I park?
      responses:
        - target: V naší garáži.
          meaning: In our garage.
        - target: Na ulici, ale ne v modré zóně.
          meaning: In the street, but not in the blue zone.
  During your stay:
    when-breakfast-served:
      target: Kdy se podává snídaně?
      english: When is breakfast served?
      responses:
        - target: Od sedmi do deseti.
          meaning: From seven to ten.
        - target: Snídani nemáte v ceně.
          meaning: Breakfast isn’t included in your rate.
    how-connect-internet:
      target: Jak se připojím k internetu?
      english: How do I connect to the internet?
      responses:
        - target: Heslo je na kartičce.
          meaning: The password is on the little card.
        - target: Zadejte číslo pokoje.
          meaning: Enter your room number.
    reception-open-night:
      target: Je recepce otevřená i v noci?
      english: Is reception open at night?
      responses:
        - target: Ano, pořád.
          meaning: Yes, all the time.
        - target: Ne, dveře otevřete kartou.
          meaning: No, open the door with your card.
    one-more-towel:
      target: Prosím ještě jeden ručník.
      english: One more towel, please.
      responses:
        - target: Pošlu vám ho nahoru.
          meaning: I’ll send it up.
        - target: Malý, nebo osušku?
          meaning: A small one or a bath towel?
    another-blanket:
      target: Můžu dostat další deku?
      english: Could I have another blanket?
      responses:
        - target: Jedna je ve skříni.
          meaning: There’s one in the wardrobe.
        - target: Ano, i polštář?
          meaning: Yes. A pillow too?
    lend-plug-adaptor:
      target: Půjčíte mi adaptér do zásuvky?
      english: Could you lend me a plug adaptor?
      responses:
        - target: Anglický? Tady je.
          meaning: A British one? Here it is.
        - target: Všechny jsou půjčené.
          meaning: They’ve all been lent out.
    safe-room:
      target: Je v pokoji trezor?
      english: Is there a safe in the room?
      responses:
        - target: Ano, ve skříni.
          meaning: Yes, in the wardrobe.
        - target: Ne, jen tady na recepci.
          meaning: No, only here at reception.
    get-laundry-done-here:
      target: Dá se tu vyprat prádlo?
      english: Can I get laundry done here?
      responses:
        - target: Ano, bude zítra.
          meaning: Yes, it’ll be ready tomorrow.
        - target: Prádelna je za rohem.
          meaning: There’s a launderette round the corner.
    tap-water-drinkable:
      target: Je voda z kohoutku pitná?
      english: Is the tap water drinkable?
      responses:
        - target: Ano, bez obav.
          meaning: Yes, no need to worry.
        - target: Dnes ne, opravují potrubí.
          meaning: Not today. They’re repairing the pipes.
    wake-six:
      target: Vzbudíte mě v šest?
      english: Could you wake me at six?
      responses:
        - target: Jistě, číslo pokoje?
          meaning: Certainly. Room number?
        - target: Radši si nastavte i budík.
          meaning: Best set an alarm as well.
    room-cleaned-today:
      speakerRole: staff
      target: Chcete dnes uklidit pokoj?
      english: Would you like your room cleaned today?
      responses:
        - target: Ano, asi za hodinu.
          meaning: Yes, in about an hour.
        - target: Dnes ne, děkuji.
          meaning: Not today, thank you.
    where-go-dinner-yourself:
      target: Kam chodíte na večeři vy?
      english: Where do you go for dinner yourself?
      responses:
        - target: Do hospody naproti.
          meaning: To the pub opposite.
        - target: Ukážu vám to na mapě.
          meaning: I’ll show you on the map.
    where-put-bikes:
      target: Kam si můžeme dát kola?
      english: Where can we put our bikes?
      responses:
        - target: Do sklepa, tady je klíč.
          meaning: In the cellar. Here’s the key.
        - target: Jen na dvůr.
          meaning: Only in the yard.
  Problems:
    key-card-doesn-work:
      target: Karta od pokoje nefunguje.
      english: My key card doesn’t work.
      responses:
        - target: Nahraju vám ji znovu.
          meaning: I’ll reprogram it for you.
        - target: Který pokoj to je?
          meaning: Which room is it?
    no-hot-water:
      target: Neteče teplá voda.
      english: There’s no hot water.
      responses:
        - target: Pošlu tam údržbáře.
          meaning: I’ll send the maintenance man.
        - target: Nechte ji chvíli téct.
          meaning: Let it run for a while.
    room-cold:
      target: V pokoji je zima.
      english: The room is cold.
      responses:
        - target: Přitopíme vám.
          meaning: We’ll turn the heating up.
        - target: Otočte ventilem pod oknem.
          meaning: Turn the valve under the window.
    air-conditioning-isn-working:
      target: Nejde klimatizace.
      english: The air conditioning isn’t working.
      responses:
        - target: Máte zavřené okno?
          meaning: Is your window closed?
        - target: Přinesu vám větrák.
          meaning: I’ll bring you a fan.
    neighbours-being-noisy:
      target: Sousedé dělají hluk.
      english: The neighbours are being noisy.
      responses:
        - target: Hned jim zavolám.
          meaning: I’ll ring them now.
        - target: Chcete jiný pokoj?
          meaning: Would you like another room?
    toilet-blocked:
      target: Záchod je ucpaný.
      english: The toilet is blocked.
      responses:
        - target: Hned někoho pošlu.
          meaning: I’ll send someone at once.
        - target: Přestěhujeme vás vedle.
          meaning: We’ll move you next door.
    key-locked-room:
      target: Klíč mi zůstal v pokoji.
      english: My key is locked in the room.
      responses:
        - target: Tady je náhradní.
          meaning: Here’s a spare.
        - target: Řeknete mi své jméno?
          meaning: Could you tell me your name?
  Checking out:
    when-must-vacate-room:
      target: Do kolika musíme uvolnit pokoj?
      english: By what time must we vacate the room?
      responses:
        - target: Do deseti.
          meaning: By ten.
        - target: Do jedenácti, později za příplatek.
          meaning: By eleven. Later costs extra.
    stay-extra-night:
      target: Můžeme zůstat o noc déle?
      english: Can we stay an extra night?
      responses:
        - target: Ano, ve stejném pokoji.
          meaning: Yes, in the same room.
        - target: Zítra máme plno.
          meaning: We’re full tomorrow.
    checking-out-here-key:
      target: Odjíždíme, tady je klíč.
      english: We’re checking out. Here’s the key.
      responses:
        - target: Bylo všechno v pořádku?
          meaning: Was everything all right?
        - target: Moment, vytisknu účet.
          meaning: One moment, I’ll print the bill.
    did-anything-from-minibar:
      speakerRole: staff
      target: Měli jste něco z minibaru?
      english: Did you have anything from the minibar?
      responses:
        - target: Jen jednu vodu.
          meaning: Just one water.
        - target: Ne, nic.
          meaning: No, nothing.
    want-pay-crowns-euros:
      speakerRole: staff
      target: Chcete platit v korunách, nebo v eurech?
      english: Do you want to pay in crowns or euros?
      responses:
        - target: V korunách, prosím.
          meaning: In crowns, please.
        - target: Jaký máte kurz?
          meaning: What’s your exchange rate?
    may-leave-luggage-here:
      target: Můžeme si tu nechat zavazadla?
      english: May we leave our luggage here?
      responses:
        - target: Ano, do kolika?
          meaning: Yes, until what time?
        - target: Dejte je sem za pult.
          meaning: Put them here behind the desk.
    need-invoice-made-out:
      target: Potřebuji fakturu na firmu.
      english: I need an invoice made out to my company.
      responses:
        - target: Napište mi údaje.
          meaning: Write down the details for me.
        - target: Pošleme ji mailem.
          meaning: We’ll email it.
    prepare-packed-breakfast:
      target: Připravíte nám snídani s sebou?
      english: Could you prepare a packed breakfast?
      responses:
        - target: Ano, bude na recepci.
          meaning: Yes, it’ll be at reception.
        - target: Na zítra už to nestihneme.
          meaning: It’s too late to arrange for tomorrow.
    book-taxi-morning:
      target: Objednáte mi na ráno taxi?
      english: Could you book me a taxi for the morning?
      responses:
        - target: Na kolikátou?
          meaning: For what time?
        - target: Ano, kam pojedete?
          meaning: Yes, where are you going?
