cafe:
  ask_seat_free: { gloss: 'Is this seat free?', keywords: [taken, chair, available, may i sit, anyone sitting here, sit here], isWidgetEligible: true }
  ask_order_at_counter: { gloss: 'Do I order at the counter?', keywords: [table service, pay first, bar, waiter] }
  order_espresso: { gloss: 'An espresso, please.', keywords: [coffee, short black, shot, caffeine, cup of coffee], isKeyPhrase: true, isWidgetEligible: true }
  order_milky_coffee: { gloss: 'A coffee with milk, please.', keywords: [latte, cappuccino, flat white, white coffee], isKeyPhrase: true, isWidgetEligible: true }
  order_black_coffee: { gloss: 'A large black coffee, please.', keywords: [americano, filter, drip, long black] }
  order_tea: { gloss: 'A tea, please.', keywords: [cuppa, hot drink, brew, english breakfast, cup of tea], isKeyPhrase: true, isWidgetEligible: true }
  order_orange_juice: { gloss: 'An orange juice, please.', keywords: [oj, fresh, squeezed, fruit drink] }
  ask_decaf: { gloss: 'Do you have decaf?', keywords: [decaffeinated, caffeine free, coffee], isWidgetEligible: true }
  ask_oat_milk: { gloss: 'Do you have oat milk?', keywords: [plant milk, non dairy, vegan milk, oatly], isWidgetEligible: true }
  ask_iced_coffee: { gloss: 'Do you do iced coffee?', keywords: [cold brew, frappe, ice latte], isWidgetEligible: true }
  order_takeaway: { gloss: 'To take away, please.', keywords: [to go, takeout, carry out, takeaway, coffee to go], isKeyPhrase: true, isWidgetEligible: true }
  order_for_here: { gloss: 'To have here, please.', keywords: [eat in, dine in, for here, sit in, to stay], isWidgetEligible: true }
  ask_wifi_password: { gloss: 'What’s the Wi-Fi password?', keywords: [wifi, internet, code, network, online, wifi access] }
  ask_charge_phone: { gloss: 'May I charge my phone here?', keywords: [socket, outlet, plug in, battery dead] }
  ask_warm_baby_bottle: { gloss: 'Could you warm up my baby’s bottle?', keywords: [heat milk, formula, feeding, infant, microwave] }
  ask_amount_owed: { gloss: 'How much do I owe you?', keywords: [pay, bill, check, total], isKeyPhrase: true, answerInput: price }
  order_ice_cream: { gloss: 'Two scoops in a cone, please.', keywords: [ice cream, gelato, cornet, flavour] }

restaurant:
  book_table: { gloss: 'I’d like to book a table for [two] [tomorrow] at [eight o’clock].', keywords: [reserve, reservation, dinner, lunch, tonight, make a reservation], isFillIn: true }
  ask_table: { gloss: 'A table for [two], please.', keywords: [seat, people, party of, dinner, lunch, free table], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  state_table_booking: { gloss: 'I’ve booked a table in the name of [Smith].', keywords: [reservation, reserved, booking, under], isFillIn: true }
  ask_sit_outside: { gloss: 'Can we sit outside?', keywords: [terrace, patio, outdoors, garden, table outside, outdoor seating], isWidgetEligible: true }
  ask_kitchen_open: { gloss: 'Is the kitchen still open?', keywords: [serving food, late, last orders] }
  ask_wheelchair_table: { gloss: 'Do you have a table with room for a wheelchair?', keywords: [accessible, disabled, step free, space] }
  ask_high_chair: { gloss: 'Do you have a high chair?', keywords: [highchair, baby seat, toddler, booster] }
  ask_menu: { gloss: 'The menu, please.', keywords: [card, see dishes, food list, wine list], isKeyPhrase: true, isWidgetEligible: true }
  ask_english_menu: { gloss: 'Do you have a menu in English?', keywords: [translation, translated, card] }
  ask_recommendation: { gloss: 'What do you recommend?', keywords: [suggest, best dish, special, speciality, local food, what is good, popular, house specialty], isKeyPhrase: true, isWidgetEligible: true }
  ask_set_menu: { gloss: 'Is there a set menu?', keywords: [lunch deal, fixed price, prix fixe, daily special], isWidgetEligible: true }
  ask_dish_spicy: { gloss: 'Is it spicy?', keywords: [hot, chilli, mild, chili, not spicy, too spicy], isWidgetEligible: true }
  order_dish: { gloss: '[This dish], please.', keywords: [order, i will have, i would like, food, meal, ready to order, hungry], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  order_without_food: { gloss: 'Without [onion], please.', keywords: ['no', leave out, hold the, remove], isFillIn: true }
  order_meat_well_done: { gloss: 'Well done, please.', keywords: [steak, cooked through, meat, not pink], isWidgetEligible: true }
  order_meat_medium_rare: { gloss: 'Medium rare, please.', keywords: [steak, pink, meat cooking], isWidgetEligible: true }
  ask_plain_child_dish: { gloss: 'Could you make something plain for my child?', keywords: [kids menu, children, no sauce, picky eater, small portion] }
  order_to_share: { gloss: 'We’d like to share this.', keywords: [extra plate, between two, split dish] }
  ask_tap_water: { gloss: 'Some tap water, please.', keywords: [jug, carafe, free water, glass, pitcher, water, glass of water, thirsty], isWidgetEligible: true }
  order_bottled_water: { gloss: 'A bottle of still water, please.', keywords: [mineral, flat, no gas, drink, water, bottled water, thirsty] }
  ask_more_bread: { gloss: 'Some more bread, please.', keywords: [extra, basket, refill] }
  ask_cutlery: { gloss: 'Could I have a knife and fork?', keywords: [cutlery, silverware, utensils, spoon] }
  report_wrong_order: { gloss: 'I didn’t order this.', keywords: [wrong dish, mistake, mix up, not mine] }
  report_food_waiting: { gloss: 'We’re still waiting for our food.', keywords: [slow, late, missing dish, where is my order, taking too long, food not arrived] }
  report_undercooked: { gloss: 'This isn’t cooked through.', keywords: [raw, undercooked, send back, complain, food is cold] }
  praise_food: { gloss: 'That was delicious!', keywords: [tasty, yummy, compliments, great meal, very good, lovely meal, enjoyed], isWidgetEligible: true }
  ask_pack_leftovers: { gloss: 'Can I take the rest away?', keywords: [doggy bag, leftovers, box, wrap up, to go] }
  ask_bill: { gloss: 'The bill, please.', keywords: [check, pay, tab, can i have the bill, like to pay, get the check], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  ask_split_bill: { gloss: 'Can we pay separately?', keywords: [split the bill, separate checks, go dutch, divide, split the check, pay individually], isWidgetEligible: true }
  ask_service_included: { gloss: 'Is service included?', keywords: [tip, gratuity, tipping, cover charge, service charge, should i tip], isWidgetEligible: true }
  report_bill_error: { gloss: 'I think there’s a mistake in the bill.', keywords: [check wrong, overcharged, error, too much, charged twice, wrong bill] }
  ask_more_time_to_order: { gloss: 'We need a few more minutes.', keywords: [not ready, still deciding, not decided, come back later] }
  ask_sauce_on_side: { gloss: 'Could I have the sauce on the side?', keywords: [dressing, separately, separate, gravy] }
  ask_little_salt: { gloss: 'With very little salt, please.', keywords: [low sodium, no salt, unsalted, less salt] }
  ask_move_chair: { gloss: 'Could you take this chair away, please?', keywords: [move, remove, space, wheelchair, pushchair] }
  ask_dog_water: { gloss: 'Could my dog have some water?', keywords: [bowl, pet, drink] }
  order_plain_pasta: { gloss: 'Plain pasta or rice, with no sauce, please.', keywords: [picky, fussy, buttered noodles, bland] }
  ask_salad_instead: { gloss: 'Could I have salad instead of the side dish?', keywords: [swap, substitute, potatoes, fries, chips] }
  apologise_for_mess: { gloss: 'Sorry about the mess.', keywords: [spilled, spilt, dropped, crumbs] }
  state_dining_alone: { gloss: 'It’s just me.', keywords: [one person, alone, solo, table for one] }
  ask_contains_sugar: { gloss: 'Is there sugar in this?', keywords: [sweetened, sugar free, carbs, unsweetened] }

bakery:
  ask_last_in_queue: { gloss: 'Who’s last in the queue?', keywords: [line, turn, waiting, next] }
  order_bread_rolls: { gloss: '[Four] rolls, please.', keywords: [buns, bread, baps], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  order_loaf: { gloss: 'A loaf of bread, please.', keywords: [baguette, sourdough, buy, white], isKeyPhrase: true, isWidgetEligible: true }
  order_croissant: { gloss: 'A croissant, please.', keywords: [pastry, breakfast, danish], isKeyPhrase: true, isWidgetEligible: true }
  ask_slice_bread: { gloss: 'Could you slice it?', keywords: [cut, sliced, loaf], isWidgetEligible: true }
  ask_filling: { gloss: 'What’s it filled with?', keywords: [inside, filling, stuffed, pastry], isKeyPhrase: true, isWidgetEligible: true }
  order_cake_slice: { gloss: 'A slice of that cake, please.', keywords: [piece, tart, dessert, sweet] }
  ask_sandwiches: { gloss: 'Do you have sandwiches?', keywords: [filled roll, sub, lunch, savoury, snack], isWidgetEligible: true }
  ask_heat_up: { gloss: 'Could you heat it up?', keywords: [warm, toast, microwave, reheat], isWidgetEligible: true }
  finish_order: { gloss: 'That’s all, thank you.', keywords: [nothing else, done, finished, everything], isKeyPhrase: true, isWidgetEligible: true }

bar:
  order_beers: { gloss: '[Two] beers, please.', keywords: [lager, pint, draft, draught, drink], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ask_local_beer: { gloss: 'Do you have a local beer?', keywords: [craft, on tap, ale, brewery] }
  order_red_wine: { gloss: 'A glass of red wine, please.', keywords: [house red, vino, drink], isKeyPhrase: true, isWidgetEligible: true }
  order_white_wine: { gloss: 'A glass of white wine, please.', keywords: [house white, dry, vino, drink] }
  ask_alcohol_free: { gloss: 'What do you have without alcohol?', keywords: [non alcoholic, soft drink, mocktail, soda, zero], isKeyPhrase: true }
  order_without_ice: { gloss: 'No ice, please.', keywords: [without ice, neat, cubes], isWidgetEligible: true }
  ask_bar_snacks: { gloss: 'Is there anything to eat?', keywords: [snacks, nibbles, food, tapas] }
  make_toast: { gloss: 'Cheers!', keywords: [toast, to your health, clink, bottoms up], isKeyPhrase: true, isWidgetEligible: true }
  order_same_again: { gloss: 'The same again, please.', keywords: [another round, refill, one more, another beer, another drink, another one], isKeyPhrase: true, isWidgetEligible: true }
  offer_round: { gloss: 'This round is on me.', keywords: [my treat, i will pay, buy drinks], isWidgetEligible: true }
  ask_smoking_area: { gloss: 'Where can I smoke?', keywords: [cigarette, vape, smoking area] }
  report_harassment: { gloss: 'That person is bothering me. Can you help?', keywords: [harassing, creepy, unsafe, ask for angela] }
  report_spiked_drink: { gloss: 'I think my drink has been spiked.', keywords: [drugged, roofie, tampered] }

hotel:
  check_in_hotel: { gloss: 'I have a booking in the name of [Smith].', keywords: [check in, reservation, reserved, reception], isKeyPhrase: true, isFillIn: true }
  ask_room_for_nights: { gloss: 'Do you have a room for [two] people for [three] nights?', keywords: [vacancy, available, book, stay, accommodation, double room, single room, rooms available], isFillIn: true }
  ask_room_price: { gloss: 'How much is it per night?', keywords: [rate, cost, price, room, nightly], answerInput: price }
  ask_room_ready: { gloss: 'Is the room ready yet?', keywords: [early check in, arrive early, available], answerInput: time, isWidgetEligible: true }
  ask_twin_beds: { gloss: 'We’d like two separate beds.', keywords: [twin room, singles, two beds] }
  ask_double_bed: { gloss: 'We’d like a double bed.', keywords: [queen, king, couple], isWidgetEligible: true }
  ask_cot: { gloss: 'Could we have a cot for the baby?', keywords: [crib, travel cot, infant bed, pack n play] }
  ask_accessible_room: { gloss: 'I need a wheelchair-accessible room with a roll-in shower.', keywords: [disabled, wet room, grab rails, ada, step free] }
  ask_hotel_lift: { gloss: 'Is there a lift?', keywords: [elevator, stairs, upper floor, access] }
  ask_breakfast_included: { gloss: 'Is breakfast included?', keywords: [in the price, free, morning meal], isWidgetEligible: true }
  ask_breakfast_time: { gloss: 'What time is breakfast?', keywords: [when, served, hours, morning], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_hotel_parking: { gloss: 'Do you have parking?', keywords: [car park, garage, lot, valet], isWidgetEligible: true }
  ask_more_towels: { gloss: 'Could we have more towels?', keywords: [extra, fresh, clean, housekeeping, another towel] }
  ask_borrow_item: { gloss: 'Could I borrow [a hairdryer]?', keywords: [lend, need, extra, pillow, blanket, iron], isFillIn: true }
  ask_medicine_fridge: { gloss: 'Could you keep my medicine in a fridge?', keywords: [insulin, refrigerate, cold, medication, cool] }
  ask_laundry_service: { gloss: 'Do you have a laundry service?', keywords: [wash clothes, dry cleaning, washing, ironing] }
  ask_wake_up_call: { gloss: 'Could you wake me at [six o’clock]?', keywords: [alarm, wake up call, morning], isFillIn: true }
  report_room_fault: { gloss: '[The air conditioning] isn’t working.', keywords: [broken, fix, out of order, faulty, repair, does not work], isFillIn: true }
  report_no_hot_water: { gloss: 'There’s no hot water.', keywords: [cold shower, boiler, heater] }
  report_key_fault: { gloss: 'My key doesn’t work.', keywords: [keycard, door, wont open, lock, locked out of room, room key] }
  report_room_dirty: { gloss: 'The room hasn’t been cleaned.', keywords: [dirty, housekeeping, maid, filthy] }
  report_bed_bugs: { gloss: 'There are bedbugs in the room.', keywords: [bed bugs, insects, bites, infested] }
  ask_change_room: { gloss: 'It’s too noisy. Can I change rooms?', keywords: [loud, quiet, move, switch, cant sleep, different room, another room] }
  ask_extra_night: { gloss: 'Can I stay another night?', keywords: [extend, longer, extra, one more] }
  ask_checkout_time: { gloss: 'What time is check-out?', keywords: [checkout, when, leave room, vacate], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_late_checkout: { gloss: 'Can we check out later?', keywords: [late checkout, keep the room, afternoon], isWidgetEligible: true }
  check_out_hotel: { gloss: 'I’d like to check out.', keywords: [checkout, leaving, settle bill, pay, invoice], isKeyPhrase: true, isWidgetEligible: true }
  ask_leave_luggage: { gloss: 'Can we leave our luggage here until [five o’clock]?', keywords: [leave bags, store, suitcases, hold, baggage storage, luggage storage, keep bags], isKeyPhrase: true, isFillIn: true }
  state_already_paid: { gloss: 'I’ve already paid.', keywords: [prepaid, paid online, paid in advance, settled, pay again] }
  cancel_booking: { gloss: 'I’d like to cancel my booking.', keywords: [reservation, cancellation, cannot come, call off, table, tour] }
  change_booking: { gloss: 'Can I change my booking?', keywords: [reservation, reschedule, different date, another time, postpone, rebook] }
  ask_adjacent_rooms: { gloss: 'Could we have rooms next to each other?', keywords: [adjoining, connecting, next door, same floor, family] }
  ask_send_someone: { gloss: 'Could you send someone to look at it?', keywords: [fix, repair, maintenance, plumber, technician, mechanic] }
  ask_keep_noise_down: { gloss: 'Could you keep the noise down, please?', keywords: [quiet, too loud, music, neighbours, sleeping, baby asleep] }
  ask_ground_floor_room: { gloss: 'Could I have a room on the ground floor?', keywords: [no stairs, first floor, downstairs, low floor] }
  ask_door_width: { gloss: 'How wide is the door?', keywords: [width, doorway, wheelchair, centimetres], answerInput: number }
  report_lost_room_key: { gloss: 'I’ve lost my room key.', keywords: [key card, keycard, replacement, spare key] }
  ask_pool_hours: { gloss: 'Until what time is the pool open?', keywords: [swimming, swim, opening hours], answerInput: time }
  ask_bike_storage: { gloss: 'Where can I leave my bike safely?', keywords: [bicycle, cycle, parking, storage, lock up] }
  ask_dry_clothes: { gloss: 'Where can I dry wet clothes and boots?', keywords: [drying room, gear, soaked, dryer] }
  ask_walk_in_shower: { gloss: 'Do you have a room with a walk-in shower?', keywords: [no bathtub, level access, step free] }

train_station:
  ask_ticket_office: { gloss: 'Where’s the ticket office?', keywords: [counter, booth, desk, buy] }
  buy_train_ticket: { gloss: '[Two] tickets to [the capital] for [today], please.', keywords: [buy, rail, fare, single, one way, train ticket], isKeyPhrase: true, isFillIn: true, answerInput: price }
  buy_return_ticket: { gloss: 'A return to [the capital], please.', keywords: [round trip, ticket, there and back, two way], isFillIn: true, answerInput: price }
  ask_next_train: { gloss: 'When’s the next train to [the capital]?', keywords: [timetable, schedule, departure, what time], isKeyPhrase: true, isFillIn: true, answerInput: time }
  ask_last_train: { gloss: 'When’s the last train back?', keywords: [final, tonight, return, timetable], answerInput: time }
  reserve_train_seat: { gloss: 'I’d like to reserve a seat.', keywords: [reservation, book, rail pass, interrail, eurail] }
  change_train_ticket: { gloss: 'Can I change this ticket?', keywords: [exchange, rebook, different time, amend] }
  ask_direct_train: { gloss: 'Do I have to change trains?', keywords: [direct, transfer, connection, nonstop], isKeyPhrase: true, isWidgetEligible: true }
  ask_platform: { gloss: 'Which platform is it?', keywords: [track, departure, where, train leaves, what track], isKeyPhrase: true, answerInput: platform, isWidgetEligible: true }
  ask_validate_ticket: { gloss: 'Do I need to validate my ticket?', keywords: [stamp, punch, activate] }
  confirm_train: { gloss: 'Does this train stop at [the airport]?', keywords: [right train, go to, calls at, correct], isKeyPhrase: true, isFillIn: true }
  ask_train_arrival: { gloss: 'What time do we arrive?', keywords: [arrival, get there, journey, eta], answerInput: time, isWidgetEligible: true }
  ask_luggage_lockers: { gloss: 'Where can I leave my luggage?', keywords: [leave bags, lockers, left luggage, storage, baggage] }
  ask_train_assistance: { gloss: 'I use a wheelchair and need help getting on the train.', keywords: [ramp, assistance, disabled, boarding] }
  ask_platform_lift: { gloss: 'Is there a lift to the platform?', keywords: [elevator, step free, wheelchair, stroller] }
  claim_reserved_seat: { gloss: 'Excuse me, I think this is my seat.', keywords: [reserved, sitting, my place, you are in my seat, wrong seat] }
  ask_train_delay: { gloss: 'How late is the train?', keywords: [delay, delayed, on time, minutes, train running late], answerInput: number }
  report_train_cancelled: { gloss: 'My train has been cancelled. What can I do?', keywords: [canceled, strike, replacement bus, alternative] }
  report_missed_connection: { gloss: 'I’ve missed my connection. Is my ticket still valid?', keywords: [missed train, transfer, late, next one] }
  ask_train_refund: { gloss: 'Can I get a refund for this ticket?', keywords: [money back, compensation, reimburse] }
  report_left_on_train: { gloss: 'I left [my bag] on the train.', keywords: [lost property, forgot, lost and found], isFillIn: true }
  ask_ticket_valid: { gloss: 'Is this ticket valid here?', keywords: [rail pass, interrail, travel card, right ticket, covered, accepted] }
  ask_bike_on_board: { gloss: 'Can I take a bike on board?', keywords: [bicycle, cycle, train, bus, ferry, bike ticket] }
  ask_aisle_seat: { gloss: 'An aisle seat, please.', keywords: [reserve, gangway, corridor] }
  ask_window_seat: { gloss: 'A window seat, please.', keywords: [reserve, view] }
  ask_lockers: { gloss: 'Where are the lockers?', keywords: [coin locker, storage, store bags] }

metro_bus:
  ask_where_buy_ticket: { gloss: 'Where can I buy a ticket?', keywords: [machine, kiosk, subway, bus fare, metro], isKeyPhrase: true, isWidgetEligible: true }
  buy_transit_tickets: { gloss: '[Two] tickets, please.', keywords: [single, bus, subway, fare, tram, bus ticket, metro ticket], isKeyPhrase: true, isFillIn: true, answerInput: price, isWidgetEligible: true }
  buy_day_pass: { gloss: 'A day pass, please.', keywords: [travelcard, 24 hour, unlimited, ticket, subway], answerInput: price, isWidgetEligible: true }
  ask_contactless_fare: { gloss: 'Can I tap my bank card to travel?', keywords: [contactless, pay on board, apple pay, credit card] }
  top_up_travel_card: { gloss: 'I’d like to top up this card.', keywords: [recharge, reload, add credit, travel pass, suica, pasmo, navigo] }
  ask_nearest_metro: { gloss: 'Where’s the nearest metro station?', keywords: [subway, underground, tube, u-bahn] }
  ask_which_bus: { gloss: 'Which bus goes to [the town centre]?', keywords: [number, route, line, tram, downtown, catch the bus], isKeyPhrase: true, isFillIn: true, answerInput: number }
  confirm_bus: { gloss: 'Does this bus go to [the station]?', keywords: [right bus, direction, stop at, tram], isKeyPhrase: true, isFillIn: true }
  ask_next_bus: { gloss: 'When’s the next bus?', keywords: [timetable, schedule, wait, coach], answerInput: time, isWidgetEligible: true }
  ask_last_service: { gloss: 'When does the last one leave?', keywords: [last bus, last metro, night, subway closes], answerInput: time }
  ask_where_change: { gloss: 'Where do I change?', keywords: [transfer, connection, switch lines, subway], isWidgetEligible: true }
  ask_tell_stop: { gloss: 'Could you tell me when to get off?', keywords: [my stop, let me know, alight, driver, which stop, where to get off, what stop is this], isKeyPhrase: true }
  announce_getting_off: { gloss: 'Excuse me, this is my stop.', keywords: [getting off, let me out, open door] }
  ask_bus_ramp: { gloss: 'Could you put the ramp out, please?', keywords: [wheelchair, lower, disabled, accessible] }
  ask_pushchair_on_bus: { gloss: 'Can I get on with a pushchair?', keywords: [stroller, buggy, pram, baby] }
  ask_priority_seat: { gloss: 'May I sit down? I find it hard to stand.', keywords: [priority seat, pregnant, disabled, elderly] }
  report_ticket_machine: { gloss: 'The machine took my money but gave no ticket.', keywords: [broken, swallowed, not working, didnt print] }
  ask_lost_property: { gloss: 'Where’s the lost property office?', keywords: [lost and found, left behind, forgot] }
  report_ticket_gate_fault: { gloss: 'My ticket won’t open the gate.', keywords: [barrier, turnstile, pass not working, scan, stuck, let me through] }
  report_missed_stop: { gloss: 'I’ve missed my stop. How do I get back?', keywords: [gone too far, wrong bus, wrong train, wrong direction, fell asleep] }
  ask_where_pay_fine: { gloss: 'Where and how do I pay the fine?', keywords: [penalty, inspector, penalty fare] }

airport:
  ask_check_in_desk: { gloss: 'Where do I check in?', keywords: [desk, counter, bag drop, flight], isKeyPhrase: true, isWidgetEligible: true }
  check_in_bags: { gloss: 'I have [two] bags to check in.', keywords: [luggage, suitcase, hold, baggage], isKeyPhrase: true, isFillIn: true }
  ask_cabin_bag: { gloss: 'Can I take this in the cabin?', keywords: [carry on, hand luggage, on board] }
  ask_seats_together: { gloss: 'Can we sit together?', keywords: [seats, next to, side by side, family], isWidgetEligible: true }
  state_special_assistance: { gloss: 'I’ve booked wheelchair assistance.', keywords: [special assistance, disabled, mobility, prm] }
  ask_pushchair_to_gate: { gloss: 'Can I keep the pushchair up to the plane?', keywords: [stroller, gate check, buggy, pram] }
  declare_medicines: { gloss: 'These are my medicines. I have a prescription.', keywords: [medication, security, liquids, needles, insulin] }
  declare_pacemaker: { gloss: 'I have a pacemaker.', keywords: [implant, scanner, security, metal detector] }
  ask_go_ahead: { gloss: 'My flight leaves soon. May I go ahead?', keywords: [late, skip the line, queue, hurry] }
  ask_gate: { gloss: 'Which gate is my flight?', keywords: [boarding, departure, plane, where], isKeyPhrase: true, answerInput: number, isWidgetEligible: true }
  ask_flight_delayed: { gloss: 'Is the flight delayed?', keywords: [on time, late, delay, plane], answerInput: time }
  report_flight_cancelled: { gloss: 'My flight has been cancelled. What do I do?', keywords: [canceled, rebook, stranded, alternative] }
  report_missed_flight: { gloss: 'I’ve missed my flight.', keywords: [connection, plane left, rebook, too late] }
  ask_delay_vouchers: { gloss: 'Will you provide meals and a hotel?', keywords: [voucher, compensation, delay, overnight] }
  state_trip_purpose: { gloss: 'I’m here on holiday for [one week].', keywords: [vacation, passport control, immigration, tourist, border, length of stay], isKeyPhrase: true, isFillIn: true }
  state_business_trip: { gloss: 'I’m here on business.', keywords: [work, conference, immigration, border], isWidgetEligible: true }
  ask_border_biometrics: { gloss: 'Do you need my fingerprints and a photograph?', keywords: [biometrics, border, ees, passport control, scan, photo] }
  declare_nothing: { gloss: 'I have nothing to declare.', keywords: [customs, goods, duty] }
  ask_baggage_belt: { gloss: 'Which belt are the bags on?', keywords: [carousel, baggage claim, luggage, reclaim, pick up bags, collect luggage], answerInput: number }
  report_lost_luggage: { gloss: 'My suitcase hasn’t arrived.', keywords: [lost luggage, missing bag, baggage, delayed, cant find my bag, bag did not arrive], isKeyPhrase: true }
  report_damaged_luggage: { gloss: 'My suitcase has been damaged.', keywords: [broken bag, luggage, baggage, claim] }
  ask_luggage_delivery: { gloss: 'Can you deliver it to my hotel?', keywords: [send luggage, bag, forward, address] }
  ask_way_into_town: { gloss: 'How do I get into town?', keywords: [city centre, downtown, shuttle, transfer, bus to the city, train to the city], isKeyPhrase: true, isWidgetEligible: true }
  report_wheelchair_damage: { gloss: 'My wheelchair has been damaged.', keywords: [broken, mobility aid, scooter, claim] }
  ask_rebooking: { gloss: 'Can you put me on the next flight?', keywords: [rebook, cancelled, reschedule, alternative] }
  report_missing_pushchair: { gloss: 'Our pushchair hasn’t arrived.', keywords: [stroller, buggy, pram, missing, lost] }

museum:
  buy_museum_tickets: { gloss: '[Two] adults, please.', keywords: [tickets, admission, entry, entrance, museum tickets, entrance ticket], isKeyPhrase: true, isFillIn: true, answerInput: price, isWidgetEligible: true }
  state_online_booking: { gloss: 'I’ve booked online.', keywords: [reservation, e-ticket, prepaid, qr code], isKeyPhrase: true, isWidgetEligible: true }
  ask_student_discount: { gloss: 'Is there a student discount?', keywords: [reduced, concession, cheaper, youth, student price, student ticket] }
  ask_senior_discount: { gloss: 'Is there a discount for seniors?', keywords: [pensioner, retired, over 65, concession] }
  ask_children_free: { gloss: 'Do children get in free?', keywords: [kids, child ticket, family, age, child price] }
  ask_companion_free: { gloss: 'Does a disabled visitor’s companion pay?', keywords: [carer, caregiver, disability discount, assistant] }
  ask_last_entry: { gloss: 'When is last entry?', keywords: [admission, closing, latest, final], answerInput: time, isWidgetEligible: true }
  ask_audio_guide: { gloss: 'Do you have an audio guide in English?', keywords: [audioguide, headset, commentary], isKeyPhrase: true }
  ask_guided_tour_time: { gloss: 'When’s the next tour in English?', keywords: [guided, guide, start], answerInput: time }
  ask_cloakroom: { gloss: 'Where’s the cloakroom?', keywords: [coat check, lockers, leave bags], isWidgetEligible: true }
  ask_step_free_route: { gloss: 'Is there a step-free route?', keywords: [wheelchair, accessible, elevator, lift, ramp] }
  ask_borrow_wheelchair: { gloss: 'Can I borrow a wheelchair?', keywords: [loan, mobility, disabled, hire] }
  ask_photos_allowed: { gloss: 'May I take photos?', keywords: [pictures, camera, photography, allowed, take pictures], isKeyPhrase: true, isWidgetEligible: true }
  ask_museum_highlights: { gloss: 'What shouldn’t I miss?', keywords: [highlights, must see, best, famous], isKeyPhrase: true, isWidgetEligible: true }

pharmacy:
  ask_duty_pharmacy: { gloss: 'Which pharmacy is open now?', keywords: [drugstore, chemist, 24 hour, night, on duty] }
  ask_private_word: { gloss: 'May I speak to you in private?', keywords: [discreet, confidential, embarrassing] }
  ask_medicine_by_name: { gloss: 'Do you have [ibuprofen]?', keywords: [medicine, buy, drug, tablets, over the counter], isKeyPhrase: true, isFillIn: true }
  ask_remedy_for_symptom: { gloss: 'Do you have something for [a headache]?', keywords: [remedy, medicine, treatment, relief, pills, tablets, cream, syrup], isKeyPhrase: true, isFillIn: true }
  ask_painkiller: { gloss: 'I need a painkiller.', keywords: [pain relief, analgesic, pain medicine, ache, something for pain, pain pills, headache pills], isKeyPhrase: true }
  ask_toiletry: { gloss: 'I’m looking for [tampons].', keywords: [toiletries, buy, sell, drugstore], isFillIn: true }
  report_cold: { gloss: 'I have a cold and a cough.', keywords: [blocked nose, congestion, sniffles, runny nose, cold medicine] }
  report_sore_throat: { gloss: 'I have a sore throat.', keywords: [lozenges, hurts to swallow, tonsils] }
  report_diarrhoea: { gloss: 'I have diarrhoea.', keywords: [diarrhea, upset stomach, the runs, tummy bug, stomach bug, loose stools] }
  report_child_fever: { gloss: 'My child has a fever.', keywords: [temperature, kid, baby, sick, hot] }
  ask_child_suitable: { gloss: 'Is this suitable for a child aged [three]?', keywords: [kids, years old, baby, safe, toddler], isFillIn: true }
  report_sunburn: { gloss: 'I’ve got sunburnt.', keywords: [sunburn, aftersun, aloe, red skin] }
  report_swollen_bite: { gloss: 'I’ve been bitten and it’s swollen.', keywords: [mosquito, insect, bug bite, itchy] }
  report_urine_burning: { gloss: 'It burns when I pee.', keywords: [uti, cystitis, urine, bladder infection] }
  ask_blister_plasters: { gloss: 'Do you have plasters for blisters?', keywords: [band-aid, compeed, bandaid, sore feet] }
  ask_morning_after_pill: { gloss: 'I need the morning-after pill.', keywords: [emergency contraception, plan b, ellaone, unprotected sex] }
  report_medicine_run_out: { gloss: 'I’ve run out of [insulin].', keywords: [refill, medication, repeat prescription, forgot, emergency supply], isFillIn: true }
  ask_equivalent_medicine: { gloss: 'Do you have something with the same active ingredient?', keywords: [generic, equivalent, local brand, substitute] }
  ask_prescription_needed: { gloss: 'Do I need a prescription?', keywords: [over the counter, otc, rx, script], isKeyPhrase: true }
  present_prescription: { gloss: 'I have a prescription from abroad.', keywords: [foreign, rx, script, fill] }
  ask_dose: { gloss: 'How much do I take, and how often?', keywords: [dose, dosage, times a day, how many tablets, how many pills, how to take], isKeyPhrase: true, answerInput: dose }
  ask_take_with_food: { gloss: 'Should I take it with food?', keywords: [empty stomach, before meals, after eating] }
  ask_drowsiness: { gloss: 'Will it make me drowsy?', keywords: [sleepy, drive, side effects, tired] }
  ask_drug_interaction: { gloss: 'Can I take this with [warfarin]?', keywords: [interaction, mix, together, other medication], isFillIn: true }
  ask_safe_in_pregnancy: { gloss: 'Can I take this while pregnant?', keywords: [pregnancy, expecting, safe] }
  ask_safe_breastfeeding: { gloss: 'Can I take this while breastfeeding?', keywords: [nursing, breast milk, safe] }
  report_jellyfish_sting: { gloss: 'I’ve been stung by a jellyfish.', keywords: [sting, sea, beach, swimming, lifeguard] }
  state_diabetes: { gloss: 'I have diabetes.', keywords: [diabetic, blood sugar] }
  report_daughter_fever: { gloss: 'My daughter has a fever.', keywords: [girl, temperature, child] }
  report_mild_allergic_reaction: { gloss: 'I think I’m having an allergic reaction.', keywords: [hives, swelling, itchy, rash, reaction] }

supermarket:
  ask_find_food: { gloss: 'Where can I find [milk]?', keywords: [aisle, shelf, looking for, groceries], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ask_baby_products: { gloss: 'Where are the nappies and baby food?', keywords: [diapers, formula, wipes, pampers] }
  ask_reach_shelf: { gloss: 'Could you reach that for me?', keywords: [top shelf, too high, pass me, help] }
  ask_weigh_produce: { gloss: 'Do I weigh this myself?', keywords: [scales, fruit, vegetables, label], isWidgetEligible: true }
  ask_water_still: { gloss: 'Is this water still or sparkling?', keywords: [fizzy, carbonated, flat, gas] }
  order_deli_weight: { gloss: '[Two hundred grams] of [ham], please.', keywords: [deli, counter, slices, weight], isKeyPhrase: true, isFillIn: true }
  ask_use_by_date: { gloss: 'Where’s the use-by date?', keywords: [expiry, expiration, best before] }
  ask_till_open: { gloss: 'Is this till open?', keywords: [checkout, register, cashier, lane], isWidgetEligible: true }
  ask_carrier_bag: { gloss: 'A bag, please.', keywords: [carrier, plastic, paper, sack, shopping bag], isKeyPhrase: true, isWidgetEligible: true }
  decline_carrier_bag: { gloss: 'I don’t need a bag.', keywords: [no bag, own bag, brought], isKeyPhrase: true, isWidgetEligible: true }
  ask_self_checkout_help: { gloss: 'Could you help me with the self-checkout?', keywords: [machine, scanner, frozen, error] }
  report_wrong_price: { gloss: 'The price on the shelf was different.', keywords: [overcharged, offer, discount, mistake] }
  ask_batteries: { gloss: 'Do you have batteries like this one?', keywords: [battery, hearing aid, button cell, aa] }

taxi:
  ask_taxi_rank: { gloss: 'Where can I get a taxi?', keywords: [cab, rank, stand, uber, find a taxi, catch a cab, need a taxi, need a ride], isKeyPhrase: true, isWidgetEligible: true }
  ask_call_taxi: { gloss: 'Could you call me a taxi?', keywords: [cab, order, phone, ride, need a taxi] }
  book_taxi: { gloss: 'I’d like a taxi for [tomorrow] at [six o’clock].', keywords: [book, cab, reserve, pick up], isFillIn: true }
  ask_taxi_capacity: { gloss: 'There are [five] of us. Will we fit?', keywords: [large cab, van, minivan, people], isFillIn: true }
  ask_taxi_child_seat: { gloss: 'Do you have a child seat?', keywords: [car seat, booster, baby, kid] }
  ask_wheelchair_taxi: { gloss: 'I need a taxi that takes a wheelchair.', keywords: [accessible cab, ramp, disabled, van] }
  ride_to_place: { gloss: 'To [the airport], please.', keywords: [take me, go, drive, cab, destination], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ride_to_address: { gloss: 'Please take me to [this address].', keywords: [street, go, drive, cab, destination], isKeyPhrase: true, isFillIn: true }
  ask_taxi_fare: { gloss: 'Roughly how much will it be?', keywords: [fare, cost, price, estimate, cab, fare to the airport], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  ask_taxi_meter: { gloss: 'Could you put the meter on?', keywords: [taximeter, fare, rip off, cab, turn on the meter, start the meter, use the meter] }
  ask_drive_slower: { gloss: 'Could you slow down, please?', keywords: [too fast, speed, driver, careful] }
  ask_pull_over: { gloss: 'Please pull over. I feel sick.', keywords: [carsick, vomit, stop the car, throw up] }
  ask_stop_here: { gloss: 'You can drop me here.', keywords: [stop, let me out, get out, stop here, pull over, drop off], isKeyPhrase: true, isWidgetEligible: true }
  ask_taxi_wait: { gloss: 'Can you wait a few minutes?', keywords: [hold on, stay, be right back] }
  dispute_taxi_fare: { gloss: 'That’s more than we agreed.', keywords: [overcharged, rip off, scam, fare] }
  leave_tip: { gloss: 'Keep the change.', keywords: [tip, gratuity, round up], isWidgetEligible: true }
  report_left_in_taxi: { gloss: 'I left [my phone] in the taxi.', keywords: [forgot, lost, cab, lost property], isFillIn: true }
  ask_wait_until_inside: { gloss: 'Please wait until I’m inside.', keywords: [safe, door, night, watch me] }

basics:
  say_hello: { gloss: 'Hello!', keywords: [hi, hey, greeting, good day, good afternoon], isKeyPhrase: true, isWidgetEligible: true }
  say_good_morning: { gloss: 'Good morning!', keywords: [greeting, hello, hi], isWidgetEligible: true }
  say_good_evening: { gloss: 'Good evening!', keywords: [greeting, hello, hi], isWidgetEligible: true }
  say_good_night: { gloss: 'Good night!', keywords: [sleep well, bedtime, goodnight], isWidgetEligible: true }
  say_goodbye: { gloss: 'Goodbye!', keywords: [bye, see you, farewell, see you later, see you soon], isWidgetEligible: true }
  say_please: { gloss: 'Please.', keywords: [polite, kindly, manners], isWidgetEligible: true }
  say_thank_you: { gloss: 'Thank you!', keywords: [thanks, cheers, grateful, ta, thanks a lot, thank you very much, many thanks], isKeyPhrase: true, isWidgetEligible: true }
  say_welcome: { gloss: 'You’re welcome.', keywords: [no problem, my pleasure, not at all], isWidgetEligible: true }
  say_yes: { gloss: 'Yes, please.', keywords: [ok, yeah, sure, agree], isWidgetEligible: true }
  say_no: { gloss: 'No, thank you.', keywords: [nope, decline, refuse, no thanks], isWidgetEligible: true }
  say_excuse_me: { gloss: 'Excuse me.', keywords: [attention, pardon, waiter], isKeyPhrase: true, isWidgetEligible: true }
  say_sorry: { gloss: 'I’m sorry.', keywords: [apologise, apologize, my fault, oops], isWidgetEligible: true }
  say_ok: { gloss: 'That’s fine.', keywords: [ok, okay, all right, no worries], isWidgetEligible: true }
  ask_get_past: { gloss: 'May I get past?', keywords: [coming through, excuse me, make way], isWidgetEligible: true }
  ask_speak_english: { gloss: 'Do you speak English?', keywords: [language, anyone, understand], isKeyPhrase: true, isWidgetEligible: true }
  state_limited_language: { gloss: 'I only speak a little of the language.', keywords: [beginner, dont speak, learning, foreigner, not fluent] }
  say_not_understand: { gloss: 'I don’t understand.', keywords: [do not understand, confused, didnt get, what, did not catch, cant understand], isKeyPhrase: true, isWidgetEligible: true }
  say_not_know: { gloss: 'I don’t know.', keywords: [no idea, not sure, dunno], isWidgetEligible: true }
  ask_speak_slowly: { gloss: 'More slowly, please.', keywords: [slower, speak, too fast, slow down, talk slower, speak more slowly], isWidgetEligible: true }
  ask_repeat: { gloss: 'Could you say that again?', keywords: [repeat, pardon, once more, one more time, come again] }
  ask_write_down: { gloss: 'Could you write it down?', keywords: [spell, type, paper, note] }
  ask_meaning: { gloss: 'What does this mean?', keywords: [translate, meaning, word, sign, how do you say], isWidgetEligible: true }
  ask_moment: { gloss: 'One moment, please.', keywords: [wait, hold on, just a second, minute], isWidgetEligible: true }
  ask_help: { gloss: 'Could you help me?', keywords: [assist, favour, give me a hand, need help], isWidgetEligible: true }
  ask_toilet: { gloss: 'Where’s the toilet?', keywords: [bathroom, restroom, loo, wc, washroom, ladies, gents, use the bathroom, mens room, ladies room, need to pee], isKeyPhrase: true }
  ask_accessible_toilet: { gloss: 'Is there an accessible toilet?', keywords: [disabled, wheelchair, bathroom, restroom, handicap] }
  ask_baby_changing: { gloss: 'Where can I change my baby?', keywords: [changing table, nappy, diaper, changing room] }
  ask_breastfeeding_place: { gloss: 'Is there somewhere I can breastfeed?', keywords: [nurse, feed baby, nursing room, pump] }
  ask_price: { gloss: 'How much is this?', keywords: [price, cost, what does it cost], answerInput: price, isWidgetEligible: true }
  ask_pay_by_card: { gloss: 'Can I pay by card?', keywords: [credit, debit, contactless, visa, apple pay, credit card, debit card, accept cards, take cards, mastercard, amex, no cash], isWidgetEligible: true }
  ask_pay_cash: { gloss: 'Can I pay in cash?', keywords: [notes, coins, bills, money, cash only], isWidgetEligible: true }
  ask_receipt: { gloss: 'A receipt, please.', keywords: [invoice, proof of purchase, expenses], isWidgetEligible: true }
  ask_water_drinkable: { gloss: 'Is the tap water safe to drink?', keywords: [potable, drinking, fountain, refill bottle, drink the water] }
  state_wheelchair_user: { gloss: 'I use a wheelchair.', keywords: [disabled, mobility, cant walk, handicapped] }
  ask_ramp: { gloss: 'Is there a ramp or a step-free entrance?', keywords: [wheelchair access, accessible, no stairs, level] }
  state_hard_of_hearing: { gloss: 'I’m deaf or hard of hearing. Please write it down.', keywords: [hearing aid, cant hear, lip read, impaired] }
  state_visual_impairment: { gloss: 'I can’t see well. Could you read this to me?', keywords: [blind, visually impaired, low vision, partially sighted] }
  state_assistance_dog: { gloss: 'This is my assistance dog.', keywords: [guide dog, service animal, seeing eye] }
  ask_item_available: { gloss: 'Do you have this?', keywords: [sell, in stock, like this, show picture, looking for, got any] }
  ask_permission: { gloss: 'May I?', keywords: [allowed, permitted, is it ok, do you mind, can i use this, can i take this] }
  report_not_working: { gloss: 'This isn’t working.', keywords: [broken, out of order, faulty, does not work, lift, machine] }
  ask_show_how: { gloss: 'Could you show me how to do it?', keywords: [how does it work, how to use, demonstrate, instructions, explain] }
  ask_booking_needed: { gloss: 'Do I need to book?', keywords: [reserve, reservation, in advance, appointment, walk in] }
  ask_call_for_me: { gloss: 'Could you phone them for me?', keywords: [call this number, ring, telephone, on my behalf, contact] }
  ask_type_in_phone: { gloss: 'Could you type it into my phone?', keywords: [translate, translator, translation app, enter, text] }
  ask_watch_belongings: { gloss: 'Could you watch my things for a moment?', keywords: [keep an eye, look after, mind my bag, luggage, save my seat] }
  ask_help_carrying: { gloss: 'Could you help me carry this?', keywords: [heavy, lift, suitcase, luggage, pushchair, stairs] }
  ask_wait_here: { gloss: 'Can I wait here?', keywords: [stay here, stay inside, shelter, sit down, rest, feel unsafe] }
  state_waiting_for_someone: { gloss: 'I’m waiting for someone.', keywords: [friend is coming, meeting someone, seat taken, expecting, not alone] }
  state_returning_shortly: { gloss: 'I’ll be right back.', keywords: [back soon, come back, back in a minute, return, get cash] }
  claim_belonging: { gloss: 'Excuse me, that’s mine.', keywords: [my bag, belongs to me, ours, took by mistake, give it back] }
  decline_assistance: { gloss: 'I can manage, thank you.', keywords: [no help needed, do it myself, on my own, do not push, wheelchair] }
  state_stairs_limitation: { gloss: 'I can’t manage stairs.', keywords: [steps, climb, mobility, ground floor, bad knees, crutches] }
  ask_manager: { gloss: 'Could I speak to the manager?', keywords: [complain, complaint, supervisor, person in charge, boss, owner] }
  apologise_for_rule_breach: { gloss: 'Sorry, I didn’t know.', keywords: [not aware, did not realise, my mistake, rule, not allowed, inspector] }
  report_accidental_damage: { gloss: 'I’m sorry, I broke this by accident.', keywords: [broken, damaged, dropped, my fault, smashed] }
  state_in_hurry: { gloss: 'I’m in a hurry.', keywords: [rush, quick, no time, late, urgent] }
  ask_more_time: { gloss: 'I need a little more time.', keywords: [wait, slow, not ready, moment] }
  ask_toilet_key: { gloss: 'Do I need a key or a code for the toilet?', keywords: [bathroom, restroom, locked, wc] }
  ask_speak_to_me: { gloss: 'Please speak to me directly.', keywords: [talk to me, not my companion, carer] }
  refuse_photograph: { gloss: 'Please don’t photograph me.', keywords: [no photos, filming, picture, camera] }
  ask_pay_later: { gloss: 'I have no money on me. Can I pay later?', keywords: [no cash, broke, forgot wallet, owe] }
  ask_disabled_discount: { gloss: 'Is there a discount for disabled people?', keywords: [disability, concession, carer, reduced] }
  ask_speak_louder: { gloss: 'Could you speak louder, please?', keywords: [speak up, cannot hear, loud, volume] }
  need_to_sit_down: { gloss: 'I need to sit down.', keywords: [chair, rest, seat, tired] }
  ask_pay_other_currency: { gloss: 'Can I pay in another currency?', keywords: [euros, dollars, pounds, foreign money] }

numbers_time:
  count_one_to_five: { gloss: 'One, two, three, four, five.', keywords: [count, numbers, counting] }
  count_six_to_ten: { gloss: 'Six, seven, eight, nine, ten.', keywords: [count, numbers, counting] }
  ask_digits_singly: { gloss: 'Could you say the digits one at a time?', keywords: [number, slowly, figures], answerInput: number }
  ask_total: { gloss: 'How much is it altogether?', keywords: [total, sum, in all, price], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  confirm_price: { gloss: 'Is that [twenty euros]?', keywords: [price, did you say, amount, confirm], isFillIn: true, answerInput: price }
  ask_per_person: { gloss: 'Is that per person?', keywords: [each, a head, total price], isWidgetEligible: true }
  ask_time: { gloss: 'What time is it?', keywords: [clock, hour, now, current time], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_opening_time: { gloss: 'What time do you open?', keywords: [hours, opening, when, opening hours, opening times], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_closing_time: { gloss: 'What time do you close?', keywords: [hours, closing, shut, how late, closing time, open until], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_open_on_day: { gloss: 'Are you open [on Sunday]?', keywords: [weekend, opening days, holiday, hours], isFillIn: true, isWidgetEligible: true }
  ask_duration: { gloss: 'How long does it take?', keywords: [duration, minutes, hours, time], isKeyPhrase: true, answerInput: number, isWidgetEligible: true }
  ask_wait_time: { gloss: 'How long is the wait?', keywords: [queue, line, waiting time], answerInput: number, isWidgetEligible: true }
  state_running_late: { gloss: 'I’ll be [ten minutes] late.', keywords: [delayed, running behind, held up], isFillIn: true }
  ask_floor: { gloss: 'Which floor is it on?', keywords: [level, storey, upstairs], answerInput: number, isWidgetEligible: true }
  ask_price_includes: { gloss: 'What’s included in the price?', keywords: [extra charge, all inclusive, extras, hidden costs, covers] }
  ask_earlier_time: { gloss: 'Is there anything earlier?', keywords: [sooner, too late, another time, slot, departure, appointment], answerInput: time }
  ask_later_time: { gloss: 'Is there anything later?', keywords: [too early, another time, slot, departure, appointment], answerInput: time }
  ask_return_time: { gloss: 'What time do we need to be back?', keywords: [return by, curfew, coach leaves, meet again, deadline], answerInput: time }

emergency:
  shout_help: { gloss: 'Help!', keywords: [emergency, sos, urgent, save me], isKeyPhrase: true }
  call_ambulance: { gloss: 'Call an ambulance!', keywords: [paramedics, '911', '999', '112', medical emergency], isKeyPhrase: true }
  call_police: { gloss: 'Call the police!', keywords: [cops, '911', '999', crime], isKeyPhrase: true }
  report_fire: { gloss: 'Fire! Call the fire brigade!', keywords: [smoke, burning, fire department, firefighters] }
  need_doctor: { gloss: 'I need a doctor.', keywords: [medic, physician, sick, ill, urgent, call a doctor, get a doctor, see a doctor], isKeyPhrase: true }
  ask_emergency_department: { gloss: 'Where’s the nearest emergency department?', keywords: [hospital, 'a&e', er, emergency room, casualty, nearest hospital, go to hospital, urgent care], isKeyPhrase: true }
  state_emergency_location: { gloss: 'We’re at [this address].', keywords: [location, where we are, street, come to], isFillIn: true }
  report_accident: { gloss: 'There’s been an accident. Someone is hurt.', keywords: [crash, injured, collision, run over] }
  report_not_breathing: { gloss: 'Someone isn’t breathing!', keywords: [not breathing, cpr, cardiac arrest, no pulse, stopped breathing] }
  ask_defibrillator: { gloss: 'Get a defibrillator!', keywords: [aed, cardiac arrest, heart stopped, defib] }
  report_cannot_breathe: { gloss: 'I can’t breathe.', keywords: [cant breathe, short of breath, breathless, suffocating, trouble breathing, difficulty breathing, hard to breathe] }
  report_choking: { gloss: 'Someone is choking!', keywords: [heimlich, food stuck, airway, throat blocked] }
  report_unconscious: { gloss: 'Someone is unconscious.', keywords: [collapsed, fainted, passed out, unresponsive] }
  report_chest_pain: { gloss: 'I have severe chest pain.', keywords: [heart attack, cardiac, angina, tight chest] }
  report_stroke: { gloss: 'I think it’s a stroke.', keywords: [face drooping, slurred speech, paralysis, weak arm] }
  report_seizure: { gloss: 'Someone is having a seizure.', keywords: [fit, epilepsy, convulsions, epileptic] }
  report_asthma_attack: { gloss: 'I’m having an asthma attack. I need my inhaler.', keywords: [wheezing, puffer, ventolin, asthmatic] }
  report_anaphylaxis: { gloss: 'It’s a severe allergic reaction. We need adrenaline.', keywords: [anaphylaxis, throat swelling, epinephrine, anaphylactic shock] }
  locate_adrenaline_pen: { gloss: 'My adrenaline pen is in my bag.', keywords: [epipen, auto-injector, epinephrine, jext] }
  report_low_blood_sugar: { gloss: 'I have diabetes and my blood sugar is low. I need sugar.', keywords: [hypo, hypoglycaemia, hypoglycemia, diabetic, glucose] }
  report_heavy_bleeding: { gloss: 'Someone is bleeding heavily.', keywords: [blood, wound, cut, haemorrhage] }
  report_poisoning: { gloss: 'My child has swallowed something poisonous.', keywords: [poisoning, toxic, ate pills, bleach, overdose] }
  report_drowning: { gloss: 'Someone is drowning!', keywords: [lifeguard, water, sea, swimmer] }
  report_fall: { gloss: 'I’ve fallen and can’t get up.', keywords: [fall, tripped, slipped, cant move] }
  report_pregnancy_emergency: { gloss: 'I’m pregnant and need urgent help.', keywords: [labour, labor, contractions, waters broke, miscarriage] }
  report_missing_son: { gloss: 'I can’t find my son.', keywords: [missing child, lost boy, kid, disappeared, lost my child, child is missing, lost my son] }
  report_missing_daughter: { gloss: 'I can’t find my daughter.', keywords: [missing child, lost girl, kid, disappeared, lost my child, child is missing, lost my daughter] }
  say_leave_me_alone: { gloss: 'Leave me alone!', keywords: [go away, back off, harassment, get lost, stop bothering me], isKeyPhrase: true }
  say_do_not_touch: { gloss: 'Don’t touch me!', keywords: [hands off, groping, let go, stop] }
  report_being_followed: { gloss: 'Someone is following me.', keywords: [stalker, unsafe, scared, stalking] }
  report_assault: { gloss: 'I’ve been attacked.', keywords: [assaulted, mugged, beaten, hit] }
  shout_thief: { gloss: 'Stop, thief!', keywords: [pickpocket, robber, snatched, stealing] }
  report_stolen_item: { gloss: 'Someone has stolen [my wallet].', keywords: [theft, robbed, pickpocket, taken, took my, snatched], isFillIn: true }
  report_lost_item: { gloss: 'I’ve lost [my passport].', keywords: [missing, cant find, misplaced, gone], isFillIn: true }
  contact_embassy: { gloss: 'I need to contact my embassy.', keywords: [consulate, consul, emergency passport] }
  ask_use_phone: { gloss: 'May I use your phone? It’s an emergency.', keywords: [borrow, call, mobile, cell] }
  ask_person_ok: { gloss: 'Are you all right? Do you need help?', keywords: [are you ok, okay, hurt, injured, can i help] }
  shout_warning: { gloss: 'Look out!', keywords: [watch out, careful, danger, warning, mind out] }
  ask_evacuation_route: { gloss: 'Do we need to evacuate? Where should we go?', keywords: [earthquake, wildfire, flood, tsunami, alarm, shelter, evacuation] }
  ask_stay_for_safety: { gloss: 'I don’t feel safe. Can I stay here with you?', keywords: [scared, afraid, unsafe, shelter] }

allergies_diet:
  ask_allergen_list: { gloss: 'May I see the allergen list?', keywords: [allergy menu, allergens, chart, information], isKeyPhrase: true }
  ask_dish_ingredients: { gloss: 'What’s in this dish?', keywords: [ingredients, made of, contain, recipe, what is in it, made from], isKeyPhrase: true }
  state_food_allergy: { gloss: 'I have a severe allergy to [peanuts]. Does this contain any, even traces?', keywords: [allergic, anaphylaxis, cant eat, food allergy], isKeyPhrase: true, isFillIn: true }
  state_child_food_allergy: { gloss: 'My child has a severe allergy to [eggs]. Does this contain any, even traces?', keywords: [allergic, kid, son, daughter], isFillIn: true }
  state_food_intolerance: { gloss: 'I have an intolerance to [onion].', keywords: [intolerant, sensitive, cant digest, ibs], isFillIn: true }
  state_food_avoided: { gloss: 'I don’t eat [pork].', keywords: [avoid, cant eat, diet, dislike], isFillIn: true }
  ask_contains_food: { gloss: 'Does this contain [milk]?', keywords: [is there, ingredient, made with, has], isFillIn: true }
  ask_clean_utensils: { gloss: 'Can you use clean pans, boards and utensils?', keywords: [cross contamination, separate, allergy, cross contact] }
  ask_check_with_chef: { gloss: 'Could you check with the chef?', keywords: [ask kitchen, cook, make sure, confirm] }
  ask_vegetarian_options: { gloss: 'Do you have vegetarian dishes?', keywords: [veggie, no meat, meat free, meatless], isKeyPhrase: true }
  ask_vegan_options: { gloss: 'Do you have vegan dishes?', keywords: [plant based, no animal products, veganism], isKeyPhrase: true }
  ask_gluten_free_options: { gloss: 'Do you have gluten-free dishes?', keywords: [coeliac, celiac, gf, no gluten], isKeyPhrase: true }
  ask_lactose_free_options: { gloss: 'Do you have anything lactose-free?', keywords: [lactose intolerant, no lactose, intolerance, dairy free] }
  ask_halal_options: { gloss: 'Do you have halal food?', keywords: [muslim, islamic, certified meat] }
  ask_kosher_options: { gloss: 'Do you have kosher food?', keywords: [jewish, kashrut, certified] }

doctor:
  book_doctor_appointment: { gloss: 'I’d like an appointment as soon as possible.', keywords: [see a doctor, gp, clinic, book, walk in], isKeyPhrase: true, answerInput: time }
  ask_english_speaking_doctor: { gloss: 'Is there a doctor who speaks English?', keywords: [gp, physician, interpreter, language], isKeyPhrase: true }
  ask_female_doctor: { gloss: 'Could I see a female doctor?', keywords: [woman, lady, gynaecologist, chaperone] }
  ask_doctor_visit: { gloss: 'Can a doctor come to my hotel?', keywords: [house call, home visit, call out] }
  state_urgent_case: { gloss: 'It’s urgent.', keywords: [emergency, cant wait, serious, right away] }
  present_health_insurance: { gloss: 'Here are my health insurance details.', keywords: [ehic, ghic, travel insurance, card, policy] }
  ask_consultation_cost: { gloss: 'How much is the consultation?', keywords: [fee, cost, price, pay doctor], answerInput: price }
  report_unwell: { gloss: 'I feel unwell.', keywords: [sick, ill, poorly, not well, dont feel well, not feeling good, feel bad] }
  report_pain_here: { gloss: 'It hurts here.', keywords: [pain, sore, ache, painful], isKeyPhrase: true }
  report_body_part_pain: { gloss: '[My stomach] hurts.', keywords: [pain, ache, sore, injured], isFillIn: true }
  report_symptom: { gloss: 'I have [a fever].', keywords: [symptom, suffering from, sick, ill], isKeyPhrase: true, isFillIn: true }
  state_symptom_duration: { gloss: 'I’ve had it for [two days].', keywords: [since, started, how long, began], isFillIn: true }
  report_vomiting: { gloss: 'I keep vomiting.', keywords: [throwing up, being sick, food poisoning, puking, threw up] }
  report_dizziness: { gloss: 'I feel dizzy.', keywords: [faint, light headed, vertigo, spinning] }
  report_possible_fracture: { gloss: 'I think it’s broken.', keywords: [fracture, bone, x-ray, cast, broken arm, broken leg, broke my wrist] }
  report_twisted_ankle: { gloss: 'I’ve twisted my ankle.', keywords: [sprain, sprained, rolled, foot injury] }
  report_head_injury: { gloss: 'I hit my head.', keywords: [concussion, bump, knock, banged] }
  report_cut: { gloss: 'I’ve cut myself.', keywords: [wound, stitches, gash, bleeding, cut my finger, cut my hand] }
  report_burn: { gloss: 'I’ve burnt myself.', keywords: [burn, scald, burned] }
  report_dog_bite: { gloss: 'I’ve been bitten by a dog.', keywords: [animal bite, rabies, tetanus] }
  report_tick_bite: { gloss: 'I’ve been bitten by a tick.', keywords: [lyme, tick bite, remove] }
  report_heatstroke: { gloss: 'I think it’s heatstroke.', keywords: [sunstroke, overheated, heat exhaustion, dehydrated] }
  report_baby_not_drinking: { gloss: 'My baby is ill and won’t drink.', keywords: [sick infant, paediatrician, pediatrician, not feeding, dehydrated] }
  report_panic_attack: { gloss: 'I’m having a panic attack.', keywords: [anxiety, mental health, hyperventilating] }
  state_condition: { gloss: 'I have [epilepsy].', keywords: [condition, chronic, medical history, diagnosed], isKeyPhrase: true, isFillIn: true }
  state_pregnancy: { gloss: 'I’m [twelve] weeks pregnant.', keywords: [pregnancy, expecting, baby, midwife], isFillIn: true }
  state_regular_medicine: { gloss: 'I take [metformin] every day.', keywords: [medication, tablets, pills, regular, prescribed], isFillIn: true }
  state_medicine_allergy: { gloss: 'I’m allergic to [penicillin].', keywords: [drug allergy, medication, reaction], isKeyPhrase: true, isFillIn: true }
  state_no_allergies: { gloss: 'I have no allergies that I know of.', keywords: [not allergic, none, medical history] }
  ask_condition_serious: { gloss: 'Is it serious?', keywords: [dangerous, diagnosis, worried, whats wrong] }
  ask_contagious: { gloss: 'Is it contagious?', keywords: [infectious, catching, spread, isolate] }
  ask_hospital_needed: { gloss: 'Do I need to go to hospital?', keywords: [admitted, surgery, operation, er] }
  ask_fit_to_fly: { gloss: 'Is it safe for me to fly?', keywords: [fit to travel, plane, flight home] }
  ask_new_prescription: { gloss: 'Could you write me a prescription for [insulin]?', keywords: [refill, rx, script, medication], isFillIn: true }
  ask_contact_family: { gloss: 'Please call my family.', keywords: [next of kin, relative, partner, emergency contact] }
  need_dentist: { gloss: 'I need a dentist. I have bad toothache.', keywords: [dental, teeth, tooth pain, abscess] }
  report_broken_tooth: { gloss: 'I’ve broken a tooth.', keywords: [chipped, cracked, dentist, dental] }
  report_lost_filling: { gloss: 'A filling has come out.', keywords: [dentist, tooth, dental, fell out] }
  ask_insurance_papers: { gloss: 'I need a report and a receipt for my insurance.', keywords: [claim, medical certificate, doctors note, invoice] }
  ask_accompany_patient: { gloss: 'Can I come with the patient?', keywords: [ambulance, accompany, stay with, go along, my child, partner] }
  ask_find_patient: { gloss: 'I’m looking for a relative who was brought here.', keywords: [visit, hospital, ward, admitted, patient, wife, husband] }
  need_vet: { gloss: 'My pet is ill. Where can I find a vet?', keywords: [veterinarian, dog, cat, animal hospital, sick, injured] }
  ask_discharge_time: { gloss: 'When can I leave the hospital?', keywords: [discharge, released, go home] }

police:
  ask_police_station: { gloss: 'Where’s the police station?', keywords: [cops, precinct, officer], isKeyPhrase: true }
  report_theft: { gloss: 'I’d like to report a theft.', keywords: [robbed, stolen, pickpocket, crime, mugged], isKeyPhrase: true }
  state_incident_time: { gloss: 'It happened [today] at about [three o’clock].', keywords: [when, time, occurred], isKeyPhrase: true, isFillIn: true }
  state_incident_place: { gloss: 'It happened near [the station].', keywords: [where, location, occurred], isFillIn: true }
  describe_item_colour: { gloss: 'It’s [black].', keywords: [colour, color, describe, looks like], isFillIn: true }
  state_bag_contents: { gloss: '[My passport] was in it.', keywords: [contents, inside, contained, bag], isFillIn: true }
  state_item_value: { gloss: 'It’s worth about [two hundred euros].', keywords: [value, cost, price], isFillIn: true }
  describe_suspect: { gloss: 'It was a man of about [thirty].', keywords: [suspect, thief, description, age], isFillIn: true }
  state_suspect_unseen: { gloss: 'I didn’t see who it was.', keywords: [witness, thief, no description] }
  report_car_break_in: { gloss: 'My car has been broken into.', keywords: [smashed window, theft, vehicle, break in] }
  report_scam: { gloss: 'I’ve been scammed.', keywords: [fraud, conned, cheated, ripped off] }
  report_sexual_assault: { gloss: 'I’ve been sexually assaulted.', keywords: [rape, raped, groped, abuse] }
  ask_female_officer: { gloss: 'Could I speak to a female officer?', keywords: [woman, policewoman, lady] }
  ask_item_handed_in: { gloss: 'Has anyone handed in [my phone]?', keywords: [lost and found, found, turned in, lost property], isFillIn: true }
  ask_police_report_copy: { gloss: 'I need a copy of the report for my insurance.', keywords: [claim, crime number, certificate, paperwork], isKeyPhrase: true }
  ask_interpreter: { gloss: 'I need an interpreter.', keywords: [translator, english, language], isKeyPhrase: true }
  ask_reason_stopped: { gloss: 'Why have I been stopped?', keywords: [pulled over, what did i do, arrested, problem] }
  state_passport_at_hotel: { gloss: 'My passport is at the hotel.', keywords: [id, papers, documents, identification] }
  ask_fine_amount: { gloss: 'How much is the fine?', keywords: [penalty, ticket, speeding, pay], answerInput: price }
  ask_lawyer: { gloss: 'I want a lawyer before I sign anything.', keywords: [attorney, solicitor, legal, arrested, rights] }
  ask_contact_if_found: { gloss: 'Please contact me if it’s found.', keywords: [call me, turns up, lost property, my number, email, let me know] }
  ask_form_help: { gloss: 'Could you help me fill in this form?', keywords: [fill out, paperwork, document, application, where to sign] }
  ask_security_cameras: { gloss: 'Are there security cameras here?', keywords: [cctv, video, footage, surveillance] }
  report_lost_dog: { gloss: 'My dog has run away. Have you seen it?', keywords: [lost pet, missing, escaped] }
  ask_passport_photos: { gloss: 'Where can I get passport photos?', keywords: [photo booth, id picture, photographer] }

car_hire:
  collect_hire_car: { gloss: 'I’ve booked a car in the name of [Smith].', keywords: [rental, reservation, pick up, collect], isKeyPhrase: true, isFillIn: true }
  hire_car: { gloss: 'I’d like to hire a car for [three days].', keywords: [rent, rental, vehicle, car rental], isKeyPhrase: true, isFillIn: true, answerInput: price }
  ask_automatic_car: { gloss: 'Do you have an automatic?', keywords: [transmission, gearbox, cant drive stick, stick shift] }
  ask_hire_child_seat: { gloss: 'I need a child seat for a child aged [two].', keywords: [car seat, booster, baby, isofix], isFillIn: true }
  ask_hand_controls: { gloss: 'Do you have a car with hand controls?', keywords: [adapted, disabled driver, accessible] }
  present_driving_licence: { gloss: 'Here’s my driving licence.', keywords: [drivers license, permit, idp] }
  add_second_driver: { gloss: 'Can I add a second driver?', keywords: [additional, extra, partner], answerInput: price }
  ask_insurance_cover: { gloss: 'What does the insurance cover?', keywords: [cdw, waiver, coverage, included], isKeyPhrase: true }
  ask_insurance_excess: { gloss: 'How much is the excess?', keywords: [deductible, liability, insurance], answerInput: price }
  decline_extra_insurance: { gloss: 'I don’t want any extra insurance.', keywords: [decline, already covered, no upgrade, waiver] }
  ask_hire_deposit: { gloss: 'How much is the deposit?', keywords: [hold, credit card, security], answerInput: price }
  ask_cross_border: { gloss: 'Can I drive it across the border?', keywords: [abroad, another country, international] }
  ask_fuel_type: { gloss: 'What fuel does it take?', keywords: [petrol, diesel, gas, unleaded], isKeyPhrase: true, isWidgetEligible: true }
  ask_return_full: { gloss: 'Do I return it with a full tank?', keywords: [refuel, fuel policy, gas, petrol] }
  note_existing_damage: { gloss: 'There’s a scratch here. Please note it down.', keywords: [damage, dent, record, inspection], isKeyPhrase: true }
  ask_breakdown_number: { gloss: 'Who do I call if it breaks down?', keywords: [roadside assistance, breakdown, emergency number] }
  ask_where_return_car: { gloss: 'Where do I return the car?', keywords: [drop off, rental, give back, keys], isKeyPhrase: true, isWidgetEligible: true }
  dispute_car_damage: { gloss: 'That damage was already there.', keywords: [scratch, dent, not my fault, charge] }

driving:
  ask_petrol_station: { gloss: 'Where’s the nearest petrol station?', keywords: [gas, fuel, filling, refuel, gas station, out of gas, out of fuel], isKeyPhrase: true }
  fill_up_petrol: { gloss: 'Fill it up with petrol, please.', keywords: [gas, unleaded, full tank, gasoline], isKeyPhrase: true }
  buy_diesel: { gloss: 'Fill it up with diesel, please.', keywords: [fuel, pump, refuel] }
  pay_for_pump: { gloss: 'Pump number [four], please.', keywords: [pay fuel, gas, petrol], isFillIn: true, answerInput: price }
  ask_ev_charger: { gloss: 'Where can I charge an electric car?', keywords: [ev, charging point, charger, tesla] }
  ask_road_to: { gloss: 'Is this the road to [the capital]?', keywords: [way, route, highway, motorway], isFillIn: true }
  ask_toll_payment: { gloss: 'How do I pay the toll?', keywords: [motorway, highway, vignette, turnpike], isWidgetEligible: true }
  ask_park_here: { gloss: 'Can I park here?', keywords: [parking, allowed, space, leave the car], isKeyPhrase: true, isWidgetEligible: true }
  ask_parking_payment: { gloss: 'Where do I pay for parking?', keywords: [meter, machine, ticket, pay and display], isKeyPhrase: true, isWidgetEligible: true }
  ask_disabled_parking: { gloss: 'Is there a disabled parking space?', keywords: [blue badge, handicap, accessible, wheelchair] }
  ask_restricted_zone: { gloss: 'Am I allowed to drive into the centre?', keywords: [ztl, low emission zone, restricted, permit, downtown] }
  report_breakdown: { gloss: 'My car has broken down.', keywords: [breakdown, wont start, tow truck, mechanic, roadside], isKeyPhrase: true }
  report_flat_tyre: { gloss: 'I have a flat tyre.', keywords: [puncture, tire, blowout, wheel] }
  report_flat_battery: { gloss: 'The car battery is flat.', keywords: [dead, jump start, jumper cables, wont start] }
  report_car_part_fault: { gloss: 'There’s a problem with [the brakes].', keywords: [mechanic, garage, repair, warning light, noise], isFillIn: true }
  report_wrong_fuel: { gloss: 'I’ve put in the wrong fuel.', keywords: [misfuelled, petrol, diesel, gas] }
  report_minor_collision: { gloss: 'I’ve had a car accident. Nobody is hurt.', keywords: [crash, collision, fender bender, bump] }
  ask_driver_details: { gloss: 'May I have your name and insurance details?', keywords: [exchange, accident form, other driver, crash] }
  report_car_towed: { gloss: 'I think my car has been towed away.', keywords: [impound, gone, pound, removed] }
  ask_road_open: { gloss: 'Is the road open?', keywords: [closed, blocked, mountain pass, snow, diversion, roadworks] }
  ask_move_car: { gloss: 'Could you move your car? I can’t get out.', keywords: [blocked in, double parked, in the way, vehicle, parking] }
  report_keys_locked_in: { gloss: 'I’ve locked the keys in the car.', keywords: [locked out, locksmith, inside] }
  ask_snow_chains: { gloss: 'Do I need snow chains?', keywords: [winter tyres, tires, ice, pass] }

shopping:
  say_just_looking: { gloss: 'I’m just looking, thanks.', keywords: [browsing, no help, window shopping], isKeyPhrase: true, isWidgetEligible: true }
  ask_for_clothing: { gloss: 'I’m looking for [a jacket].', keywords: [clothes, buy, sell, need], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ask_clothing_size: { gloss: 'Do you have this in [medium]?', keywords: [size, small, large, fit], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ask_shoe_size: { gloss: 'Do you have these shoes in size [forty]?', keywords: [footwear, sneakers, trainers, boots], isFillIn: true }
  ask_other_colour: { gloss: 'Do you have this in [blue]?', keywords: [colour, color, shade, different], isFillIn: true }
  ask_try_on: { gloss: 'Can I try it on?', keywords: [fitting room, changing room, dressing room, try this on], isKeyPhrase: true, isWidgetEligible: true }
  ask_bigger_size: { gloss: 'Do you have a bigger size?', keywords: [larger, too small, too tight] }
  ask_smaller_size: { gloss: 'Do you have a smaller size?', keywords: [too big, too loose, size down] }
  ask_cheaper_item: { gloss: 'Do you have anything cheaper?', keywords: [too expensive, budget, sale, less, less expensive, lower price] }
  ask_souvenir: { gloss: 'I’m looking for a local gift.', keywords: [souvenir, present, keepsake] }
  buy_item: { gloss: 'I’ll take it.', keywords: [buy, purchase, this one, want, buy this], isKeyPhrase: true, isWidgetEligible: true }
  ask_gift_wrap: { gloss: 'Could you gift-wrap it?', keywords: [present, wrapping, package], isWidgetEligible: true }
  ask_tax_refund: { gloss: 'Could I have a tax refund form?', keywords: [vat, tax free, duty free, global blue] }
  return_item: { gloss: 'I’d like to return this.', keywords: [refund, money back, faulty, bring back] }
  exchange_item: { gloss: 'Can I exchange this?', keywords: [swap, change, wrong size], isWidgetEligible: true }
  ask_haircut: { gloss: 'I’d like a haircut.', keywords: [barber, hairdresser, trim, salon], answerInput: price, isWidgetEligible: true }
  ask_repair_item: { gloss: 'Can you repair [my glasses]?', keywords: [fix, mend, broken, optician], isFillIn: true }
  ask_where_to_buy: { gloss: 'Where can I buy [an umbrella]?', keywords: [shop, store, sell, find], isFillIn: true }

bank_post:
  ask_cash_machine: { gloss: 'Where’s the nearest cash machine?', keywords: [atm, cashpoint, withdraw, money, get cash, get money out], isKeyPhrase: true }
  exchange_money: { gloss: 'I’d like to change some money.', keywords: [currency exchange, bureau de change, dollars, pounds, exchange currency, money changer], isKeyPhrase: true }
  ask_exchange_rate: { gloss: 'What’s the exchange rate?', keywords: [currency, conversion, forex], answerInput: number }
  ask_bank_fee: { gloss: 'Is there a fee?', keywords: [commission, charge, surcharge], answerInput: price, isWidgetEligible: true }
  withdraw_cash: { gloss: 'I’d like to withdraw some cash.', keywords: [take out, teller, money] }
  ask_smaller_notes: { gloss: 'Could you change this for smaller notes?', keywords: [break a bill, coins, small change, have change] }
  report_card_retained: { gloss: 'The cash machine has kept my card.', keywords: [atm, swallowed, ate, stuck], isKeyPhrase: true }
  report_no_cash_dispensed: { gloss: 'The cash machine didn’t give me my money.', keywords: [atm, no cash, charged, error] }
  report_card_declined: { gloss: 'My card isn’t working.', keywords: [declined, blocked, refused, rejected] }
  block_bank_card: { gloss: 'I need to block my card.', keywords: [cancel, freeze, stolen, lost] }
  collect_money_transfer: { gloss: 'I’m here to collect a money transfer.', keywords: [western union, wire, moneygram] }
  ask_post_office: { gloss: 'Where’s the post office?', keywords: [mail, postal, send] }
  buy_stamps: { gloss: '[Two] stamps for postcards abroad, please.', keywords: [postage, mail, international, letter], isKeyPhrase: true, isFillIn: true, answerInput: price }
  send_parcel: { gloss: 'I’d like to send this parcel to [the United Kingdom].', keywords: [package, mail, ship, post], isKeyPhrase: true, isFillIn: true, answerInput: price }
  ask_tracked_post: { gloss: 'Can I send it with tracking?', keywords: [registered, recorded, signed for] }
  ask_delivery_time: { gloss: 'How many days will it take?', keywords: [delivery, arrive, shipping, express], answerInput: number }
  ask_print_document: { gloss: 'Where can I print a document?', keywords: [printer, photocopy, copy shop, boarding pass] }
  ask_local_currency: { gloss: 'Please charge me in the local currency.', keywords: [no conversion, card machine, exchange rate, euros, yen, lira] }
  report_wrong_change: { gloss: 'I think the change is wrong.', keywords: [short changed, money missing, gave you more, coins, count again] }
  report_double_charge: { gloss: 'My card has been charged twice.', keywords: [double payment, duplicate, paid twice, overcharged, transaction] }
  ask_money_back: { gloss: 'I’d like my money back.', keywords: [refund, reimburse, unused, cancelled, repay] }
  ask_company_invoice: { gloss: 'Could I have an invoice in my company’s name?', keywords: [business, expenses, vat, tax receipt, employer] }

phone_shop:
  buy_sim_card: { gloss: 'I’d like a prepaid SIM card.', keywords: [pay as you go, mobile, cell, local number, buy a sim, data sim], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  ask_esim: { gloss: 'Do you sell eSIMs?', keywords: [e-sim, digital sim, qr code], isKeyPhrase: true, isWidgetEligible: true }
  ask_data_plan: { gloss: 'I need data for [two weeks].', keywords: [internet, plan, mobile, bundle], isKeyPhrase: true, isFillIn: true, answerInput: price, isWidgetEligible: true }
  ask_data_allowance: { gloss: 'How much data is included?', keywords: [gigabytes, gb, allowance, unlimited], answerInput: number }
  ask_roaming: { gloss: 'Does it work abroad?', keywords: [roaming, other countries, international], isWidgetEligible: true }
  ask_sim_id_needed: { gloss: 'Do you need my passport?', keywords: [id, registration, identification] }
  ask_sim_setup: { gloss: 'Could you set it up for me?', keywords: [activate, install, configure], isKeyPhrase: true, isWidgetEligible: true }
  ask_own_number: { gloss: 'What’s my new number?', keywords: [phone, mobile, cell], answerInput: number, isWidgetEligible: true }
  top_up_phone: { gloss: 'I’d like to top up my phone.', keywords: [credit, recharge, refill, add money] }
  report_no_data: { gloss: 'My mobile data isn’t working.', keywords: [no internet, no signal, connection, offline] }
  buy_charger: { gloss: 'I need a charger for this phone.', keywords: [cable, usb-c, lightning, iphone], isKeyPhrase: true }
  buy_plug_adapter: { gloss: 'Do you sell plug adapters?', keywords: [adaptor, travel plug, converter, socket] }
  buy_power_bank: { gloss: 'Do you sell power banks?', keywords: [portable charger, battery pack, spare battery] }
  report_broken_screen: { gloss: 'Can you fix a broken screen?', keywords: [cracked, smashed, phone repair, display] }
  report_phone_dead: { gloss: 'My phone won’t turn on.', keywords: [dead, not charging, broken, water damage, phone died] }
  ask_repair_cost: { gloss: 'How much will the repair cost?', keywords: [quote, estimate, fix, price], answerInput: price }
  ask_repair_ready: { gloss: 'When will it be ready?', keywords: [collect, pick up, finished], answerInput: time, isWidgetEligible: true }

holiday_rental:
  state_arrival_time: { gloss: 'We’ll arrive at about [three o’clock].', keywords: [eta, check in, host, airbnb], isKeyPhrase: true, isFillIn: true }
  ask_collect_keys: { gloss: 'Where do I collect the keys?', keywords: [lockbox, pick up, airbnb, apartment], isKeyPhrase: true, isWidgetEligible: true }
  ask_door_code: { gloss: 'What’s the door code?', keywords: [pin, keypad, entry, lockbox], answerInput: number }
  ask_rental_steps: { gloss: 'Are there any steps up to the flat?', keywords: [stairs, wheelchair, accessible, apartment, elevator] }
  ask_appliance_use: { gloss: 'How does [the washing machine] work?', keywords: [instructions, use, turn on, operate], isKeyPhrase: true, isFillIn: true }
  report_power_cut: { gloss: 'There’s no electricity.', keywords: [power cut, outage, fuse, blackout] }
  report_water_leak: { gloss: 'There’s a water leak.', keywords: [dripping, flood, plumber, pipe] }
  report_blocked_toilet: { gloss: 'The toilet is blocked.', keywords: [clogged, wont flush, plunger] }
  report_gas_smell: { gloss: 'I can smell gas.', keywords: [leak, fumes, danger] }
  report_locked_out: { gloss: 'I’ve locked myself out.', keywords: [keys inside, cant get in, locksmith] }
  ask_rubbish_disposal: { gloss: 'Where does the rubbish go?', keywords: [trash, garbage, recycling, bins, throw away, trash can], isKeyPhrase: true, isWidgetEligible: true }
  ask_leave_keys: { gloss: 'Where do I leave the keys?', keywords: [check out, return, drop off], isKeyPhrase: true, isWidgetEligible: true }
  ask_dorm_bed: { gloss: 'Do you have a bed in a dorm?', keywords: [hostel, bunk, dormitory, backpacker], answerInput: price }
  ask_female_dorm: { gloss: 'Is there a women-only dorm?', keywords: [female, hostel, girls] }
  ask_use_kitchen: { gloss: 'Can I use the kitchen?', keywords: [cook, shared, hostel], isWidgetEligible: true }
  ask_camping_pitch: { gloss: 'Do you have a pitch for a tent?', keywords: [campsite, camping, campground, spot], answerInput: price }
  ask_campervan_pitch: { gloss: 'Do you have a campervan pitch with electricity?', keywords: [rv, motorhome, hookup, caravan], answerInput: price }
  ask_launderette: { gloss: 'Where can I wash my clothes?', keywords: [laundry, laundromat, launderette, washing, do laundry] }
  ask_deposit_return: { gloss: 'When do I get the deposit back?', keywords: [security deposit, bond, refund, card hold, release] }
  ask_showers: { gloss: 'Where are the showers?', keywords: [wash, campsite, shower block, beach, pool, hostel] }
  ask_barbecue_allowed: { gloss: 'Can we have a barbecue here?', keywords: [bbq, grill, campfire, fire] }
  ask_camper_service: { gloss: 'Where can I empty the camper’s toilet and fill up with water?', keywords: [motorhome, rv, chemical toilet, dump station, grey water] }
  ask_overnight_parking: { gloss: 'Can we stay here overnight in the camper?', keywords: [motorhome, rv, van, sleep, wild camping] }

tourist_office:
  ask_town_map: { gloss: 'Do you have a map of the town?', keywords: [city plan, street, guide], isKeyPhrase: true }
  ask_sights: { gloss: 'What’s worth seeing here?', keywords: [sights, things to do, attractions, sightseeing, places to visit, what to see], isKeyPhrase: true, isWidgetEligible: true }
  ask_events: { gloss: 'What’s on tonight?', keywords: [events, concert, festival, happening], isKeyPhrase: true, isWidgetEligible: true }
  ask_walking_tour: { gloss: 'Is there a walking tour in English?', keywords: [guided, guide, sightseeing], isKeyPhrase: true, answerInput: time }
  book_tour: { gloss: 'I’d like to book this tour for [two] people.', keywords: [reserve, excursion, trip], isFillIn: true, answerInput: price }
  ask_meeting_point: { gloss: 'Where does the tour start?', keywords: [meeting point, meet, departure] }
  ask_city_pass: { gloss: 'Is there a city pass?', keywords: [tourist card, discount, sightseeing], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  ask_day_trip: { gloss: 'Can you suggest a day trip?', keywords: [excursion, nearby, outing] }
  ask_child_activities: { gloss: 'What is there for children?', keywords: [kids, family, activities] }
  ask_rainy_day: { gloss: 'What can we do if it rains?', keywords: [indoor, bad weather, wet] }
  ask_free_sights: { gloss: 'What can I see for free?', keywords: [budget, no charge, cheap] }
  ask_accessible_sights: { gloss: 'Which sights are wheelchair accessible?', keywords: [disabled, step free, mobility] }
  ask_find_accommodation: { gloss: 'Can you help me find a room?', keywords: [hotel, accommodation, place to stay, cheap hotel, find a hotel] }
  ask_local_restaurant: { gloss: 'Where do locals go to eat?', keywords: [good restaurant, authentic, dinner, food, somewhere to eat, recommend a restaurant, hungry] }
  ask_bike_hire: { gloss: 'Where can I hire a bike?', keywords: [rent, bicycle, cycle, rental] }
  ask_market_day: { gloss: 'Which day is the market?', keywords: [farmers, flea, when] }
  ask_weather_forecast: { gloss: 'What’s the weather forecast?', keywords: [rain, sunny, temperature, tomorrow] }
  ask_area_safety: { gloss: 'Is this area safe at night?', keywords: [dangerous, neighbourhood, walk alone, avoid] }

directions:
  ask_nearest_place: { gloss: 'Where is [the nearest supermarket]?', keywords: [find, closest, nearby, near me], isKeyPhrase: true, isFillIn: true }
  ask_way_to_place: { gloss: 'How do I get to [the station]?', keywords: [way, route, directions, give me directions, which way], isKeyPhrase: true, isFillIn: true }
  ask_way_to_address: { gloss: 'I’m looking for [this address].', keywords: [street, find, house, building], isFillIn: true }
  state_lost: { gloss: 'I’m lost.', keywords: [cant find the way, where am i, wrong way, got lost], isKeyPhrase: true }
  ask_show_on_map: { gloss: 'Can you show me on the map?', keywords: [point, phone, google maps], isKeyPhrase: true, isWidgetEligible: true }
  ask_is_far: { gloss: 'Is it far?', keywords: [distance, close, near, how far, far away, far from here], isKeyPhrase: true, isWidgetEligible: true }
  ask_walkable: { gloss: 'Can I walk there?', keywords: [on foot, walking distance, walkable], isWidgetEligible: true }
  ask_walking_minutes: { gloss: 'How many minutes on foot?', keywords: [walk, how long, time], answerInput: number }
  confirm_direction: { gloss: 'Is this the right way?', keywords: [correct, direction, route], isWidgetEligible: true }
  confirm_left: { gloss: 'Do I turn left?', keywords: [direction, corner, go], isWidgetEligible: true }
  confirm_right: { gloss: 'Do I turn right?', keywords: [direction, corner, go], isWidgetEligible: true }
  confirm_straight: { gloss: 'Straight on?', keywords: [ahead, keep going, forward, straight ahead], isWidgetEligible: true }
  ask_point_way: { gloss: 'Could you point the way?', keywords: [show me, direction, which way] }
  ask_street_name: { gloss: 'What street is this?', keywords: [road, name, where am i], isWidgetEligible: true }
  ask_entrance: { gloss: 'Where’s the entrance?', keywords: [way in, door, entry], isWidgetEligible: true }
  ask_exit: { gloss: 'Where’s the exit?', keywords: [way out, leave, door], isWidgetEligible: true }
  ask_way_without_steps: { gloss: 'Is there a way without steps?', keywords: [wheelchair, stroller, no stairs, accessible] }
  ask_guide_there: { gloss: 'Could you guide me there?', keywords: [take me, walk with me, blind, accompany] }
  ask_where_embassy: { gloss: 'Where is my country’s embassy or consulate?', keywords: [high commission, consular, passport] }

small_talk:
  ask_how_are_you: { gloss: 'How are you?', keywords: [hows it going, whats up, greeting, how do you do], isKeyPhrase: true, isWidgetEligible: true }
  say_fine_thanks: { gloss: 'Fine, thanks. And you?', keywords: [good, well, im ok], isWidgetEligible: true }
  introduce_self: { gloss: 'My name is [Alex].', keywords: [i am, called, introduce], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  ask_name: { gloss: 'What’s your name?', keywords: [called, who are you, introduce], isWidgetEligible: true }
  say_pleased_to_meet: { gloss: 'Nice to meet you.', keywords: [pleased, pleasure, introduction], isKeyPhrase: true, isWidgetEligible: true }
  state_origin: { gloss: 'I’m from [the United Kingdom].', keywords: [nationality, country, live in, come from], isKeyPhrase: true, isFillIn: true }
  ask_origin: { gloss: 'Where are you from?', keywords: [nationality, country, hometown], isWidgetEligible: true }
  state_age: { gloss: 'I’m [thirty] years old.', keywords: [age, how old, aged], isFillIn: true }
  state_first_visit: { gloss: 'It’s my first time here.', keywords: [visit, never been, new] }
  introduce_partner: { gloss: 'This is my partner.', keywords: [husband, wife, boyfriend, girlfriend, spouse] }
  state_with_family: { gloss: 'I’m here with my family.', keywords: [kids, children, travelling with] }
  ask_occupation: { gloss: 'What do you do for a living?', keywords: [job, work, profession] }
  praise_place: { gloss: 'I love it here.', keywords: [beautiful, like, enjoying, great], isKeyPhrase: true, isWidgetEligible: true }
  remark_weather: { gloss: 'What lovely weather!', keywords: [sunny, nice day, warm], isWidgetEligible: true }
  accept_invitation: { gloss: 'I’d love to!', keywords: ['yes', accept, sounds good], isWidgetEligible: true }
  decline_interest: { gloss: 'I’m not interested, thank you.', keywords: [decline, refuse, no thanks, reject] }
  suggest_meeting: { gloss: 'Shall we meet [tomorrow] at [seven o’clock]?', keywords: [see you, arrange, plans], isFillIn: true }
  ask_keep_in_touch: { gloss: 'Shall we keep in touch?', keywords: [phone number, whatsapp, instagram, contact], isWidgetEligible: true }
  say_happy_birthday: { gloss: 'Happy birthday!', keywords: [congratulations, celebrate, best wishes], isWidgetEligible: true }
  wish_good_day: { gloss: 'Have a nice day!', keywords: [take care, goodbye, good day], isWidgetEligible: true }
  state_meeting_appointment: { gloss: 'I have an appointment with this person.', keywords: [meeting, here to see, business, reception, visitor, expected] }
  ask_join: { gloss: 'May I join you?', keywords: [sit with you, come along, company] }
  offer_to_pay: { gloss: 'It’s on me.', keywords: [my treat, i will pay, my round, invite] }
  ask_reschedule: { gloss: 'Could we meet at another time?', keywords: [reschedule, postpone, move the meeting] }

place_of_worship:
  ask_visitors_welcome: { gloss: 'May visitors go in?', keywords: [enter, church, mosque, temple, synagogue, cathedral], isKeyPhrase: true }
  ask_visiting_hours: { gloss: 'When is it open to visitors?', keywords: [hours, church, mosque, temple], answerInput: time }
  ask_worship_entry_fee: { gloss: 'Is there an entrance fee?', keywords: [admission, ticket, free, pay], answerInput: price }
  ask_dress_suitable: { gloss: 'Am I dressed suitably?', keywords: [dress code, shorts, shoulders, modest], isKeyPhrase: true }
  ask_cover_head: { gloss: 'Should I cover my head?', keywords: [headscarf, hat, veil, kippah] }
  ask_borrow_scarf: { gloss: 'Can I borrow something to cover up?', keywords: [scarf, shawl, wrap, shoulders] }
  ask_remove_shoes: { gloss: 'Should I take off my shoes?', keywords: [remove, barefoot, footwear, socks], isKeyPhrase: true }
  ask_photos_inside: { gloss: 'Are photos allowed inside?', keywords: [pictures, camera, flash, church, temple], isKeyPhrase: true }
  ask_service_time: { gloss: 'What time is the next service?', keywords: [mass, prayers, worship, ceremony], isKeyPhrase: true, answerInput: time }
  ask_attend_service: { gloss: 'May I attend the service?', keywords: [join, mass, take part, worship] }
  ask_english_service: { gloss: 'Is there a service in English?', keywords: [mass, worship, language] }
  ask_place_to_pray: { gloss: 'Where can I pray?', keywords: [prayer room, chapel, worship, quiet] }
  ask_light_candle: { gloss: 'May I light a candle?', keywords: [votive, offering, memory] }
  ask_donation: { gloss: 'Where can I leave a donation?', keywords: [offering, collection box, give money] }
  ask_area_open: { gloss: 'May I go into this part?', keywords: [off limits, restricted, allowed, private] }
  ask_worship_step_free: { gloss: 'Is there a way in for wheelchairs?', keywords: [ramp, accessible, step free, disabled] }
  ask_building_age: { gloss: 'How old is this building?', keywords: [built, century, history], answerInput: number }

outdoor_sight:
  ask_take_our_photo: { gloss: 'Could you take a photo of us?', keywords: [picture, snap, camera], isKeyPhrase: true, isWidgetEligible: true }
  ask_best_view: { gloss: 'Where’s the best view?', keywords: [viewpoint, lookout, panorama, overlook], isKeyPhrase: true, isWidgetEligible: true }
  ask_free_entry: { gloss: 'Is it free to go in?', keywords: [admission, park, garden, fee], isKeyPhrase: true, isWidgetEligible: true }
  ask_trail_start: { gloss: 'Where does the path start?', keywords: [trail, trailhead, hike, walk], isKeyPhrase: true, isWidgetEligible: true }
  ask_trail_difficulty: { gloss: 'Is it a difficult walk?', keywords: [steep, hike, easy, hard], isWidgetEligible: true }
  ask_trail_length: { gloss: 'How long is the walk?', keywords: [hike, trail, distance, hours], answerInput: number, isWidgetEligible: true }
  ask_path_accessible: { gloss: 'Is the path suitable for a wheelchair or a pushchair?', keywords: [stroller, paved, accessible, flat] }
  ask_refill_water: { gloss: 'Where can I fill my bottle?', keywords: [drinking water, fountain, refill], isKeyPhrase: true, isWidgetEligible: true }
  ask_picnic: { gloss: 'Can we have a picnic here?', keywords: [eat, grass, lawn] }
  ask_dogs_allowed: { gloss: 'Are dogs allowed?', keywords: [pet, leash, lead], isWidgetEligible: true }
  ask_playground: { gloss: 'Is there a playground?', keywords: [kids, swings, children, play area], isWidgetEligible: true }
  ask_shade_seat: { gloss: 'Is there somewhere to sit in the shade?', keywords: [bench, rest, out of the sun] }
  ask_sunset_time: { gloss: 'What time is sunset?', keywords: [dusk, dark, sundown], answerInput: time, isWidgetEligible: true }
  ask_monument: { gloss: 'What is this monument?', keywords: [statue, landmark, memorial, history], isWidgetEligible: true }
  ask_drone: { gloss: 'May I fly a drone here?', keywords: [aerial, filming, permit], isWidgetEligible: true }
  ask_safe_to_swim: { gloss: 'Is it safe to swim here?', keywords: [beach, sea, lake, currents, lifeguard] }
  hire_sun_loungers: { gloss: '[Two] sun loungers and a parasol, please.', keywords: [sunbed, beach umbrella, deckchair, rent], isFillIn: true, answerInput: price }
  need_rescue_outdoors: { gloss: 'We’re stuck and need rescuing.', keywords: [mountain rescue, stranded, hiking, injured] }
  ask_equipment_hire: { gloss: 'Can I hire the equipment here?', keywords: [rent, rental, gear, skis, snowboard, kayak, paddleboard, helmet], answerInput: price }
  ask_beginner_suitable: { gloss: 'Is it suitable for beginners?', keywords: [easy, first time, novice, level, ski run, no experience] }
  ask_lesson_in_english: { gloss: 'Can I book a lesson in English?', keywords: [instructor, ski school, class, course, surfing, diving] }
  ask_borrow_bike_pump: { gloss: 'My bike has a flat tyre. Do you have a pump?', keywords: [bicycle, puncture, tire, air, inflate, cycling] }
  ask_restrain_dog: { gloss: 'Please hold on to your dog.', keywords: [lead, leash, afraid of dogs, scared, call your dog, keep away] }
  ask_lifeguard: { gloss: 'Is there a lifeguard here?', keywords: [beach, swimming, supervised, lake] }
  ask_easy_route: { gloss: 'Which routes are easy?', keywords: [ski runs, slopes, trails, pistes, gentle] }
  ask_bigger_boots: { gloss: 'These boots are too tight.', keywords: [ski boots, small, bigger size, hurt] }

attraction:
  buy_family_tickets: { gloss: '[Two] adults and [two] children, please.', keywords: [tickets, kids, zoo, admission, theme park], isKeyPhrase: true, isFillIn: true, answerInput: price }
  ask_tickets_available: { gloss: 'Are there any tickets left?', keywords: [sold out, available, seats, show], isKeyPhrase: true }
  ask_family_ticket: { gloss: 'Is there a family ticket?', keywords: [kids, group, discount], answerInput: price }
  collect_booked_tickets: { gloss: 'I’m here to collect my tickets.', keywords: [will call, box office, pick up, booked] }
  ask_right_queue: { gloss: 'Is this the queue to get in?', keywords: [line, entrance, waiting], isKeyPhrase: true, isWidgetEligible: true }
  ask_fast_track: { gloss: 'Is there a fast-track ticket?', keywords: [skip the line, priority, express], answerInput: price }
  ask_show_start: { gloss: 'What time does it start?', keywords: [show, performance, match, kick off, begin], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_show_end: { gloss: 'What time does it finish?', keywords: [end, over, show], answerInput: time }
  ask_find_seat: { gloss: 'Where are these seats?', keywords: [row, section, usher, theatre, stadium], isKeyPhrase: true, isWidgetEligible: true }
  ask_height_limit: { gloss: 'Is there a height or age limit?', keywords: [ride, minimum, tall enough, kids] }
  ask_feeding_time: { gloss: 'When are the animals fed?', keywords: [feeding time, zoo, aquarium], answerInput: time }
  ask_lift_to_top: { gloss: 'Is there a lift to the top?', keywords: [elevator, tower, stairs, climb] }
  ask_wheelchair_spaces: { gloss: 'Do you have wheelchair spaces?', keywords: [accessible seating, disabled, theatre, stadium] }
  ask_hearing_loop: { gloss: 'Is there a hearing loop?', keywords: [induction, deaf, hearing aid, assistive listening] }
  ask_quiet_space: { gloss: 'Is there somewhere quiet to take a break?', keywords: [autism, sensory, overwhelmed, calm room] }
  ask_bring_food: { gloss: 'Can we bring our own food?', keywords: [snacks, packed lunch, drinks] }
  ask_gift_shop: { gloss: 'Where’s the gift shop?', keywords: [souvenirs, store, merchandise], isWidgetEligible: true }
  ask_first_aid: { gloss: 'Where’s the first aid point?', keywords: [medic, hurt, nurse] }
  ask_changing_rooms: { gloss: 'Where are the changing rooms?', keywords: [locker room, get changed, pool, spa, sauna, baths] }
  ask_bath_rules: { gloss: 'Do I wear a swimsuit in here?', keywords: [sauna, spa, naked, nude, bath rules] }

market:
  ask_what_is_this: { gloss: 'What’s this called?', keywords: [name, what is it, identify], isWidgetEligible: true }
  ask_in_season: { gloss: 'What’s in season?', keywords: [fresh, seasonal, best today], isWidgetEligible: true }
  ask_taste: { gloss: 'May I have a taste?', keywords: [try, sample, test], isKeyPhrase: true, isWidgetEligible: true }
  ask_price_per_kilo: { gloss: 'How much is a kilo?', keywords: [price, cost, per kg, weight], isKeyPhrase: true, answerInput: price, isWidgetEligible: true }
  buy_by_weight: { gloss: '[Half a kilo] of [tomatoes], please.', keywords: [grams, pound, weight, fruit, vegetables], isKeyPhrase: true, isFillIn: true }
  buy_by_count: { gloss: '[Three] of these, please.', keywords: [pieces, quantity, those], isKeyPhrase: true, isFillIn: true, isWidgetEligible: true }
  buy_cheese_piece: { gloss: 'A small piece of that cheese, please.', keywords: [wedge, chunk, slice] }
  ask_little_more: { gloss: 'A little more, please.', keywords: [extra, add, bigger], isWidgetEligible: true }
  ask_little_less: { gloss: 'A little less, please.', keywords: [fewer, too much, smaller], isWidgetEligible: true }
  say_enough: { gloss: 'That’s enough, thank you.', keywords: [stop, plenty, perfect], isKeyPhrase: true, isWidgetEligible: true }
  ask_pick_own: { gloss: 'May I pick them myself?', keywords: [choose, touch, self service], isWidgetEligible: true }
  ask_ripe: { gloss: 'Are they ripe?', keywords: [ready to eat, fruit, sweet], isWidgetEligible: true }
  ask_local_produce: { gloss: 'Is it from around here?', keywords: [local, homegrown, origin], isWidgetEligible: true }
  ask_pasteurised: { gloss: 'Is it made with pasteurised milk?', keywords: [raw, pasteurized, cheese, pregnant] }
  ask_handmade: { gloss: 'Is it handmade?', keywords: [craft, artisan, authentic], isWidgetEligible: true }
  offer_price: { gloss: 'Would you take [twenty euros]?', keywords: [haggle, bargain, discount, best price, lower the price, can you go lower, make a deal], isFillIn: true, answerInput: price }
  say_too_expensive: { gloss: 'That’s too expensive for me.', keywords: [pricey, costly, haggle] }
  ask_pack_for_travel: { gloss: 'Can you pack it for travelling?', keywords: [vacuum, wrap, flight, suitcase] }

boat_cable_car:
  buy_ferry_tickets: { gloss: '[Two] tickets for the next boat, please.', keywords: [ferry, crossing, fare, sailing], isKeyPhrase: true, isFillIn: true, answerInput: price }
  ask_next_boat: { gloss: 'When’s the next boat?', keywords: [ferry, timetable, schedule, sailing], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_boat_pier: { gloss: 'Where does the boat leave from?', keywords: [pier, dock, port, ferry terminal, jetty], isKeyPhrase: true, answerInput: number }
  confirm_boat_destination: { gloss: 'Does this boat go to [the island]?', keywords: [ferry, stop at, right one], isFillIn: true }
  ask_crossing_duration: { gloss: 'How long is the crossing?', keywords: [ferry, journey, duration], answerInput: number }
  ask_car_on_ferry: { gloss: 'Can I take a car on the ferry?', keywords: [vehicle, drive on, deck], answerInput: price }
  ask_boat_trip: { gloss: 'Is there a boat trip today?', keywords: [cruise, tour, sightseeing, excursion], answerInput: time }
  ask_sea_rough: { gloss: 'Is the water rough today?', keywords: [waves, choppy, sea, calm] }
  report_seasick: { gloss: 'I feel seasick.', keywords: [nausea, sick bag, motion sickness] }
  ask_life_jackets: { gloss: 'Where are the life jackets?', keywords: [vest, safety, lifejacket, buoyancy] }
  ask_sit_on_deck: { gloss: 'Can we sit out on deck?', keywords: [outside, upstairs, open air], isWidgetEligible: true }
  ask_last_boat: { gloss: 'When’s the last boat back?', keywords: [ferry, return, final], answerInput: time }
  buy_cable_car_return: { gloss: '[Two] returns to the top, please.', keywords: [cable car, gondola, funicular, round trip, tickets], isKeyPhrase: true, isFillIn: true, answerInput: price }
  buy_cable_car_single: { gloss: 'One way up, please.', keywords: [single, cable car, funicular, ticket], answerInput: price, isWidgetEligible: true }
  ask_cable_car_running: { gloss: 'Is the cable car running?', keywords: [gondola, open, wind, funicular] }
  ask_view_at_top: { gloss: 'Is it clear at the top?', keywords: [cloud, fog, visibility, summit], isWidgetEligible: true }
  ask_last_ride_down: { gloss: 'When’s the last ride down?', keywords: [cable car, descent, gondola, funicular], isKeyPhrase: true, answerInput: time, isWidgetEligible: true }
  ask_board_with_wheelchair: { gloss: 'Can I get on with a wheelchair?', keywords: [accessible, ramp, ferry, cable car, disabled] }
  buy_ski_pass: { gloss: 'A ski pass for [three days], please.', keywords: [lift pass, lift ticket, skiing, snowboarding, slopes], isFillIn: true, answerInput: price }
