// The baseline of server/benchmarks/auctions/reduce: JSON.parse, then the same reduction and the same output.
const { readFileSync } = require('node:fs');

const BULK_QUANTITY = 100;

function addListing(book, price, quantity) {
    const { levels } = book;
    book.totalQuantity += quantity;
    if (book.levelQuantity >= BULK_QUANTITY && price > book.highestPrice) {
        return;
    }
    let index = 0;
    while (index < levels.length && levels[index].price < price) {
        index++;
    }
    if (levels[index]?.price !== price) {
        levels.splice(index, 0, { price, quantity: 0 });
    }
    levels[index].quantity += quantity;
    book.levelQuantity += quantity;
    while (book.levelQuantity - levels.at(-1).quantity >= BULK_QUANTITY) {
        book.levelQuantity -= levels.pop().quantity;
    }
    book.highestPrice = levels.at(-1).price;
}

const books = new Map();
for (const row of JSON.parse(readFileSync(process.argv[2], 'utf8')).auctions) {
    let book = books.get(row.item.id);
    if (!book) {
        book = { levels: [], levelQuantity: 0, totalQuantity: 0, highestPrice: 0 };
        books.set(row.item.id, book);
    }
    addListing(book, row.unit_price, row.quantity);
}

let checksum = 0;
for (const { levels, levelQuantity, totalQuantity } of books.values()) {
    checksum += levels[0].price + levels[0].quantity + totalQuantity;
    let remaining = levelQuantity >= BULK_QUANTITY ? BULK_QUANTITY : 0;
    for (const level of levels) {
        const quantity = Math.min(level.quantity, remaining);
        checksum += quantity * level.price;
        remaining -= quantity;
    }
}
process.stdout.write(`${checksum} ${process.resourceUsage().maxRSS}\n`);
